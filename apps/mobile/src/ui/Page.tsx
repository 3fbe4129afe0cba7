import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RecordingBanner } from '../recording/RecordingBanner.tsx';
import { IconButton } from './IconButton.tsx';
import { PageFrame } from './PageFrame.tsx';
import { Text } from './Text.tsx';
import { ScreenToast } from './Toast.tsx';
import { SIZE, SPACE } from './tokens.ts';
import { useIsScreenLow } from './use-is-screen-low.ts';

/** The header does not scroll, so it must leave room for the content. */
const HEADER_TEXT_PROPS = { maxFontSizeMultiplier: 1.4 };

interface PageProps {
  title: string;
  /** `root` and `section` have a large title; `detail` and `form` a small, centred one. */
  kind: 'root' | 'section' | 'detail' | 'form';
  subtitle?: string;
  /** An `IconButton` at the end of the header. */
  action?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

type TitleProps = Pick<PageProps, 'title' | 'subtitle'>;

function LargeTitle({ title, subtitle }: TitleProps): ReactNode {
  return (
    <>
      <Text role="heading" variant="largeTitle" numberOfLines={2} {...HEADER_TEXT_PROPS}>
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text color="textSecondary" numberOfLines={1} {...HEADER_TEXT_PROPS}>
          {subtitle}
        </Text>
      )}
    </>
  );
}

function CenteredTitle({ title, subtitle }: TitleProps): ReactNode {
  return (
    <>
      <Text role="heading" variant="heading" isCentered numberOfLines={2} {...HEADER_TEXT_PROPS}>
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text
          variant="caption"
          color="textSecondary"
          isCentered
          numberOfLines={1}
          {...HEADER_TEXT_PROPS}
        >
          {subtitle}
        </Text>
      )}
    </>
  );
}

function PageHeader({
  kind,
  action,
  ...titleProps
}: Omit<PageProps, 'footer' | 'children'>): ReactNode {
  const navigation = useNavigation();
  const isScreenLow = useIsScreenLow();
  const isTitleBelowBar = kind === 'section' && !isScreenLow;
  const BarTitle = kind === 'root' ? LargeTitle : CenteredTitle;
  return (
    <View style={styles.header}>
      <View style={styles.bar}>
        {kind === 'form' && <IconButton icon={X} label="Close" onPress={navigation.goBack} />}
        {(kind === 'section' || kind === 'detail') && (
          <IconButton icon={ChevronLeft} label="Back" onPress={navigation.goBack} />
        )}
        <View style={styles.titleArea}>{!isTitleBelowBar && <BarTitle {...titleProps} />}</View>
        <View style={styles.action}>{action}</View>
      </View>
      {isTitleBelowBar && (
        <View style={styles.sectionTitle}>
          <LargeTitle {...titleProps} />
        </View>
      )}
    </View>
  );
}

/** Every screen except the map. */
export function Page({ footer, children, ...headerProps }: PageProps): ReactNode {
  return (
    <PageFrame
      header={
        <>
          <PageHeader {...headerProps} />
          <RecordingBanner />
        </>
      }
      overlay={<ScreenToast />}
      footer={footer}
    >
      {children}
    </PageFrame>
  );
}

export const PAGE_CONTENT_STYLE = { padding: SPACE.lg, paddingTop: SPACE.sm, gap: SPACE.lg };

/** The scrolling content of a page that is not one long list. */
export function PageScrollView({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={PAGE_CONTENT_STYLE}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs },
  bar: { minHeight: SIZE.touchTarget, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  titleArea: { flex: 1 },
  action: { minWidth: SIZE.touchTarget },
  sectionTitle: { paddingTop: SPACE.md },
});
