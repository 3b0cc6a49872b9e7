import type { PropsWithChildren, ReactElement } from 'react';

import { CardList } from '@/components/ui/CardList';
import { Sheet } from '@/components/ui/Sheet';
import type { Profile } from '@/lib/family/profile';

import { ProfileRow } from './ProfileRow';
import { useProfileSearch } from './use-profile-search';

type Props = PropsWithChildren<{
  title: string;
  onPick: (profile: Profile) => void;
  onClose: () => void;
}>;

/** Picks a saved profile. Children go above the list. */
export function ProfileSheet({ title, onPick, onClose, children }: Props): ReactElement {
  const { profiles, searchBox } = useProfileSearch();
  const pick = (profile: Profile): void => {
    onPick(profile);
    onClose();
  };
  return (
    <Sheet tall holdsList title={title} onClose={onClose}>
      <CardList
        data={profiles}
        renderItem={({ item }) => <ProfileRow profile={item} onPress={() => pick(item)} />}
        header={
          <>
            {children}
            {searchBox}
          </>
        }
      />
    </Sheet>
  );
}
