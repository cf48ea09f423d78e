import { useState } from 'react';
import TabPage from '../components/common/TabPage';
import SavedItems from '../components/saved/SavedItems';
import { Segments } from '../components/ui';
import type { SavedList } from '../translate/history';

const LISTS = [
  { value: 'isFavourite', label: 'Favourites' },
  { value: 'inHistory', label: 'History' },
] as const;

export default function SavedScreen() {
  const [list, setList] = useState<SavedList>('isFavourite');
  return (
    <TabPage
      fixed
      title="Saved"
      toolbar={
        <Segments
          label="List"
          options={LISTS}
          value={list}
          onChange={setList}
        />
      }
    >
      <SavedItems key={list} list={list} />
    </TabPage>
  );
}
