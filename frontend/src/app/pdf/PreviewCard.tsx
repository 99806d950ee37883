import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import AiBadge from '../../components/AiBadge';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import { colors } from '../../components/theme';
import Words from '../../components/Words';
import type { DraftCard } from '../../logic/library/model';

type Props = { card: DraftCard; pictureUri: string | undefined; onDrop: () => void };

export default function PreviewCard({ card, pictureUri, onDrop }: Props): ReactElement {
  const pictureLabel = `Picture from page ${card.sourcePage}`;
  return (
    <Row
      title={card.front}
      action={
        <IconButton icon="close" label={`Drop ${card.front}`} color={colors.onSurface} onPress={onDrop} />
      }
    >
      {card.back !== '' && <Words onSurface>{card.back}</Words>}
      {pictureUri && (
        <Image
          source={{ uri: pictureUri }}
          alt={pictureLabel}
          aria-label={pictureLabel}
          resizeMode="contain"
          style={styles.picture}
        />
      )}
      <Words kind="note" onSurface>
        Page {card.sourcePage}
      </Words>
      {card.aiGenerated && <AiBadge />}
    </Row>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', height: 120, marginVertical: 4 },
});
