import { useState } from 'react';
import type { FormValues } from './form/useRecordForm';
import type { ItemEditorProps } from './ItemDialog';

/** Edits one of the helicopter's lists. editorProps is null while no item is open. */
export function useItemEditor<Item extends { id: string }>(
  items: Item[],
  setItems: (items: Item[]) => void,
) {
  const [openValues, setOpenValues] = useState<FormValues<Item> | null>(null);
  const closeEditor = () => setOpenValues(null);

  function upsertItem(item: Item): void {
    setItems(
      items.some(({ id }) => id === item.id)
        ? items.map(listedItem => (listedItem.id === item.id ? item : listedItem))
        : [...items, item],
    );
  }

  function submitOpenItem(item: Item): void {
    upsertItem(item);
    closeEditor();
  }

  function removeOpenItem(): void {
    setItems(items.filter(({ id }) => id !== openValues?.id));
    closeEditor();
  }

  const editorProps: Omit<ItemEditorProps<Item>, 'units'> | null = openValues && {
    initialValues: openValues,
    onSubmit: submitOpenItem,
    onRemove: items.some(({ id }) => id === openValues.id) ? removeOpenItem : undefined,
    onCancel: closeEditor,
  };

  return { editorProps, openEditor: setOpenValues, upsertItem };
}
