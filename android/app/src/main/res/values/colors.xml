<resources>
    <!-- The text cursor and selection handles. -->
    <color name="accent">#FF6B6B</color>
</resources>
