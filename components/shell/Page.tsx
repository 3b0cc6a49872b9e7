import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';

import { CardList, type CardListProps } from '@/components/ui/CardList';

import { StorageNotice } from './StorageNotice';
import { TitleBar, type TitleBarProps } from './TitleBar';

type PageProps = PropsWithChildren<TitleBarProps>;

// The bottom clears the part of the tab pill that floats over the page.
const CONTENT_PADDING = { padding: 16, paddingBottom: 48 };

const LONG_LIST = 30;

function PageFrame({ children, ...titleBar }: PageProps): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <TitleBar {...titleBar} />
      <View role="main" className="w-full max-w-[720px] flex-1 self-center">
        <StorageNotice />
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** A screen whose content scrolls as one. */
export function Page({ children, ...titleBar }: PageProps): ReactElement {
  return (
    <PageFrame {...titleBar}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ ...CONTENT_PADDING, gap: 16 }}
      >
        {children}
      </ScrollView>
    </PageFrame>
  );
}

/** A screen that is one list of cards. */
export function ListPage<Item>({
  title,
  isTab,
  ...list
}: TitleBarProps & CardListProps<Item>): ReactElement {
  const isFocused = useIsFocused();
  // In a browser a covered screen has no size, so every row would seem to fit and be drawn.
  const mustRest = Platform.OS === 'web' && !isFocused && (list.data?.length ?? 0) > LONG_LIST;
  return (
    <PageFrame title={title} isTab={isTab}>
      {!mustRest && <CardList contentContainerStyle={CONTENT_PADDING} {...list} />}
    </PageFrame>
  );
}
