import {View} from 'react-native';
import {Card, useCardStyles} from '@/components/ui/Card';
import {
  getTotalKey,
  type AttemptTotal,
  type SuccessCategory,
} from '@/domain/practice/statistics';
import {useStyles} from './styles';
import {SuccessBar} from './SuccessBar';

interface CategoryCardProps {
  category: SuccessCategory;
  weakest?: AttemptTotal;
  onOpenDrills?: () => void;
}

/** The bar of a path type, followed by the bars of its routes. */
export function CategoryCard({
  category,
  weakest,
  onOpenDrills,
}: CategoryCardProps) {
  const styles = useStyles();
  const cardStyles = useCardStyles();
  const {subtotals} = category;
  const containsWeakest = [category, ...subtotals].some(
    total => total === weakest,
  );
  const renderBar = (total: AttemptTotal) => (
    <SuccessBar
      key={getTotalKey(total)}
      total={total}
      isSubtotal={total !== category}
      isWeakest={total === weakest}
      onOpenDrills={onOpenDrills}
    />
  );
  return (
    <Card role="listitem" style={containsWeakest && cardStyles.selected}>
      {renderBar(category)}
      {subtotals.length > 0 && (
        <View style={styles.subtotals}>{subtotals.map(renderBar)}</View>
      )}
    </Card>
  );
}
