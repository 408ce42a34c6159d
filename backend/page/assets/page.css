@font-face {
  font-family: Nunito;
  font-display: swap;
  src: url('Nunito-SemiBold.ttf');
}

@font-face {
  font-family: Nunito;
  font-weight: bold;
  font-display: swap;
  src: url('Nunito-ExtraBold.ttf');
}

/* Downloaded only for Korean text, on a device with none of these fonts. */
@font-face {
  font-family: Hangul;
  font-display: swap;
  src:
    local('Apple SD Gothic Neo'), local('AppleSDGothicNeo-Regular'),
    local('Noto Sans CJK KR'), local('Malgun Gothic'),
    url('Pretendard-Medium.otf');
  unicode-range: U+AC00-D7A3;
}

* {
  margin: 0;
}

body {
  max-width: 720px;
  margin: auto;
  padding: 12px;
  background: #000;
  color: #fff;
  font:
    16px/1.4 Nunito,
    Hangul,
    sans-serif;
  word-break: keep-all;
}

main {
  display: grid;
  gap: 12px;
  padding: 16px 0;
}

header,
a {
  padding: 13px;
  border: 1px solid rgb(255 52 52 / 28%);
  border-radius: 24px;
  box-shadow: 0 0 16px rgb(226 24 16 / 32%);
  font-size: 18px;
  font-weight: bold;
  text-align: center;
}

a {
  border-radius: 18px;
  background: linear-gradient(100deg, #650606, #e21810, #770707);
  color: inherit;
  text-decoration: none;
}

a.store {
  padding: 11px;
  border-color: rgb(255 255 255 / 8%);
  background: #15161b;
  box-shadow: none;
  font-size: 16px;
}

a:active {
  opacity: 0.65;
}

h1 {
  font-size: 22px;
}

svg {
  display: block;
}

.label rect {
  fill: #0a2a50;
}

.label text {
  fill: #fff;
  font-size: 11px;
  font-weight: bold;
  text-anchor: middle;
}

.firstRail rect,
.arrival rect {
  fill: #c91d24;
}

.aim rect,
.aimScale rect,
.systemScale rect,
.note rect,
.edgeNumber rect {
  fill: #000;
}

.aim text,
.aimScale text,
.aimPoint rect,
.note text {
  fill: #ffc53d;
}

.systemScale text {
  fill: #ff6b6b;
}

.edgeNumber text {
  fill: #9b9b9b;
}

.card {
  padding: 12px;
  border: 1px solid rgb(255 255 255 / 8%);
  border-radius: 18px;
  background: #0e0e10;
}

dl {
  display: grid;
  grid-template-columns: auto auto;
  gap: 4px 12px;
  font-size: 14px;
}

hgroup p,
dd,
small {
  color: #9b9b9b;
  font-size: 14px;
}

dd {
  text-align: right;
}

small {
  text-align: center;
}
