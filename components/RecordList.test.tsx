import { act, render, screen } from '@testing-library/react-native';
import { startTransition, Suspense, use, useState } from 'react';
import { Text } from 'react-native';
import { RecordList } from './RecordList';

const NEVER = new Promise(() => {});
const Waiting = () => use(NEVER);
const renderRow = ({ id }) => <Text>{id}</Text>;

test('rows from a low-priority redraw that never finishes do not break the list', async () => {
  let set;
  function Screen() {
    const [items, setItems] = useState([{ id: 'Anita' }]);
    const [title, setTitle] = useState('Today');
    set = { items: setItems, title: setTitle };
    return (
      <Suspense>
        <RecordList items={items} renderRow={renderRow} getItemType={({ id }) => id} header={<Text>{title}</Text>} />
        {items.length > 1 && <Waiting />}
      </Suspense>
    );
  }
  render(<Screen />);
  await screen.findByText('Anita');
  await act(async () => startTransition(() => set.items([{ id: 'Anita' }, { id: 'Bela' }])));
  await act(async () => set.title('Overdue'));
  expect(screen.getAllByText(/./).map(({ props }) => props.children)).toEqual(['Overdue', 'Anita']);
});
