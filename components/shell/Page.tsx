import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { PropsWithChildren, ReactElement, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';

import { StorageNotice } from './StorageNotice';
import { TitleBar, type TitleBarProps } from './TitleBar';

type PageProps = PropsWithChildren<TitleBarProps>;

// The bottom clears the part of the tab pill that floats over the page.
const CONTENT_PADDING = { padding: 16, paddingBottom: 48 };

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

function ListGap(): ReactElement {
  return <View className="h-3" />;
}

type ListPageProps<Item> = TitleBarProps &
  FlashListProps<Item> & { listRef?: Ref<FlashListRef<Item>> };

/** A screen that is one list of cards; what comes above them is its `ListHeaderComponent`. */
export function ListPage<Item>({
  title,
  isTab,
  listRef,
  ...list
}: ListPageProps<Item>): ReactElement {
  return (
    <PageFrame title={title} isTab={isTab}>
      <FlashList
        ref={listRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CONTENT_PADDING}
        ItemSeparatorComponent={ListGap}
        // Left on, an item put at the top would arrive out of sight.
        maintainVisibleContentPosition={{ disabled: true }}
        {...list}
      />
    </PageFrame>
  );
}
