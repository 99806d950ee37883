import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../components/Button';
import { colors } from '../components/theme';
import type { Rating } from '../logic/scheduling/review';

type Props = { rating: Rating | null; stacked: boolean; onRate: (rating: Rating) => void };

const CHOICES = [
  { value: 'again', title: 'Again', color: colors.amber },
  { value: 'knew', title: 'Knew it', color: colors.teal },
] as const;

export default function RatingButtons({ rating, stacked, onRate }: Props): ReactElement {
  return (
    <View style={[styles.buttons, !stacked && styles.row]}>
      {CHOICES.map(({ value, title, color }) => (
        <Button
          key={value}
          title={value === rating ? `${title} ✓` : title}
          onPress={() => onRate(value)}
          style={[!stacked && styles.half, value === rating && { backgroundColor: color }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 10 },
  row: { flexDirection: 'row' },
  half: { flex: 1, paddingHorizontal: 4 },
});
