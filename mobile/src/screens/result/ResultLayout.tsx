import type { Analysis } from '@pinecap/contracts/analyses';
import { isDangerous } from '@pinecap/contracts/species';
import { hasMatch, isLowConfidence } from '@pinecap/mobile/entities/analysis';
import { StoredPhotoImage } from '@pinecap/mobile/entities/photo';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import type { StoredPhoto } from '@pinecap/mobile/shared/platform';
import { createUseStyles, radii, spacing } from '@pinecap/mobile/shared/theme';
import {
  Icon,
  ServerImage,
  Touchable,
  useBottomInset,
  useIsLargeText,
} from '@pinecap/mobile/shared/ui';
import { type ReactNode, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { ResultTopBar } from './ResultTopBar';

/** Fractions of the window height. `compact` leaves room for the low-confidence banner. */
const PHOTO_FRACTIONS = { compact: 0.24, regular: 0.3, expanded: 0.66 };
const OPAQUE_BAR_SCROLL_OFFSET = 60;

interface ResultLayoutProps {
  analysis: Analysis;
  /** Shown in place of the server's copy while the photo is still on this phone. */
  storedPhoto?: StoredPhoto;
  actions: ReactNode;
  children: ReactNode;
}

export function ResultLayout({ analysis, storedPhoto, actions, children }: ResultLayoutProps) {
  const styles = useStyles();
  const { t } = useTranslation('identify');
  const windowHeight = useWindowDimensions().height;
  const bottomPadding = { paddingBottom: useBottomInset() + spacing.md };
  // With large text, fixed actions would cover the warnings.
  const hasFooter = !useIsLargeText() && Boolean(actions);
  const [isScrolled, setIsScrolled] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const collapsedSize = hasMatch(analysis) && isLowConfidence(analysis) ? 'compact' : 'regular';
  const photoFraction = PHOTO_FRACTIONS[isExpanded ? 'expanded' : collapsedSize];
  const isMatchDangerous = hasMatch(analysis) && isDangerous(analysis.edibility);
  const imageProps = { contentFit: isExpanded ? 'contain' : 'cover', style: styles.photo } as const;

  return (
    <View style={styles.screen}>
      <ResultTopBar isOpaque={isScrolled} hasHelpLabel={isScrolled || isMatchDangerous} />
      <ScrollView
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > OPAQUE_BAR_SCROLL_OFFSET)
        }
      >
        <Touchable
          aria-label={t(isExpanded ? 'result.shrinkPhoto' : 'result.enlargePhoto')}
          onPress={() => setIsExpanded(!isExpanded)}
          style={{ height: Math.round(windowHeight * photoFraction) }}
        >
          {storedPhoto ? (
            <StoredPhotoImage photo={storedPhoto} {...imageProps} />
          ) : (
            // Lists load the same thumbnail, so it is usually in the disk cache when offline.
            <ServerImage path={`${analysis.photoUrl}?size=thumbnail`} {...imageProps} />
          )}
          <View style={styles.resizeBadge}>
            <Icon name={isExpanded ? 'arrow-collapse' : 'arrow-expand'} size={16} color="onMedia" />
          </View>
        </Touchable>
        <View style={[styles.content, !hasFooter && bottomPadding]}>
          {children}
          {!hasFooter && actions}
        </View>
      </ScrollView>
      {hasFooter && <View style={[styles.footer, bottomPadding]}>{actions}</View>}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  photo: { width: '100%', height: '100%', backgroundColor: colors.media },
  resizeBadge: {
    position: 'absolute',
    right: spacing.page,
    bottom: radii.card + spacing.sm,
    padding: 6,
    borderRadius: radii.round,
    backgroundColor: colors.scrim,
  },
  content: {
    gap: 10,
    marginTop: -radii.card,
    padding: spacing.page,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.background,
  },
  footer: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.page,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
