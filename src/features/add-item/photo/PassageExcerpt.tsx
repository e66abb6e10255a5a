import { Image, StyleSheet, View } from 'react-native';

import { t } from '../../../i18n/i18n';
import { Text } from '../../../ui/Text';
import { LIGHT_COLORS, RADII } from '../../../ui/theme/tokens';
import type { Passage } from './passages';

/** About the size of the characters that the learner compares it with. In points. */
const LINE_THICKNESS = 40;
const MAX_HEIGHT = 160;

/** The part of the photo that a row of the review was read from. */
export function PassageExcerpt({
  passage: { excerpt, outlines, isDoubtful },
}: {
  passage: Passage;
}) {
  const { width, height } = excerpt;
  const scale = Math.min(
    (LINE_THICKNESS * outlines.length) / Math.min(width, height),
    MAX_HEIGHT / height,
  );
  return (
    <>
      <View style={{ maxWidth: scale * width }}>
        <Image
          source={{ uri: excerpt.uri }}
          alt={t('photo.excerpt')}
          aria-label={t('photo.excerpt')}
          style={[styles.image, { aspectRatio: width / height }]}
        />
      </View>
      {isDoubtful && (
        <Text preset="small" color="danger">
          {t('photo.doubtfulLine')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', borderRadius: RADII.sm / 2, backgroundColor: LIGHT_COLORS.card },
});
