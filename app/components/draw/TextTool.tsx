import {zodResolver} from '@hookform/resolvers/zod';
import {notify} from '@skyperch/app/components/content/Notices';
import {FormDialog} from '@skyperch/app/components/form/FormDialog';
import {FormInput} from '@skyperch/app/components/form/FormInput';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import {useMapEvent} from '@skyperch/app/map/useMap';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {useState, type ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {useStore} from 'zustand';

const MAX_TEXT_LENGTH = 40;

const textFormSchema = z.object({text: z.string().trim().min(1, 'Enter the text to put on the map.').max(MAX_TEXT_LENGTH, `Use ${MAX_TEXT_LENGTH} characters or fewer.`)});

/** Asks for the text to put at a tapped position. The form outlives the dialog, so Cancel keeps what was typed. */
export function TextTool(): ReactNode {
  const {field, viewer} = useRuntime();
  const {color, addDrawing} = useStore(field.drawingStore);
  const [position, setPosition] = useState<LatLon | null>(null);
  const {control, handleSubmit, reset} = useForm({resolver: zodResolver(textFormSchema), defaultValues: {text: ''}});

  useMapEvent(viewer.map, 'tap', event => {
    if (event.position) setPosition(event.position);
    else notify('info', 'That’s space. Tap a point on the Earth.');
  });
  if (!position) return null;

  const closeDialog = (): void => setPosition(null);
  const addText = ({text}: {text: string}): void => {
    addDrawing({type: 'text', text, color, points: [[position.lat, position.lon]]});
    reset();
    closeDialog();
  };
  const submitForm = (): void => void handleSubmit(addText)();

  return (
    <FormDialog title="Add text" submitLabel="Add" onSubmit={submitForm} onClose={closeDialog}>
      <FormInput control={control} name="text" label="Label" autoFocus enterKeyHint="done" onSubmitEditing={submitForm} />
    </FormDialog>
  );
}
