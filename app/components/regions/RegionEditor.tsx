import {useNavigation} from '@react-navigation/native';
import {Button} from '@skyperch/app/components/content/Button';
import {notify} from '@skyperch/app/components/content/Notices';
import {Column, Row} from '@skyperch/app/components/core';
import {ConfirmDialog} from '@skyperch/app/components/form/ConfirmDialog';
import {DiscardPrompt} from '@skyperch/app/components/form/DiscardPrompt';
import {FormError} from '@skyperch/app/components/form/FormError';
import {FormInput} from '@skyperch/app/components/form/FormInput';
import {useNameForm} from '@skyperch/app/components/form/useNameForm';
import {EditorLayout} from '@skyperch/app/components/regions/EditorLayout';
import {RegionMap} from '@skyperch/app/components/regions/RegionMap';
import {convertBboxToSelection, convertSelectionToBbox, formatBboxSize, validateRegionBbox} from '@skyperch/app/components/regions/selection';
import {BoldSmallText, SmallText} from '@skyperch/app/components/text';
import {useDisclosure} from '@skyperch/app/hooks/useDisclosure';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import {useSetting} from '@skyperch/app/stores/settingsStore';
import type {AllowedChoices} from '@skyperch/app/viewer/allowedChoices';
import {useAllowedChoices} from '@skyperch/app/viewer/useViewer';
import type {Bbox} from '@skyperch/domain/geo/coordinates';
import type {Satellite} from '@skyperch/domain/satellites';
import type {CustomRegion} from '@skyperch/domain/sync/records';
import {homeBox} from '@skyperch/domain/views/boxes';
import {satellitesSeeing} from '@skyperch/domain/views/visibility';
import {randomUUID} from 'expo-crypto';
import {type ReactNode, useEffect, useState} from 'react';

function SelectionSummary({bbox, isRequired}: {bbox: Bbox | undefined; isRequired: boolean}): ReactNode {
  const [units] = useSetting('units');
  if (!bbox) return isRequired ? <FormError message="Drag a rectangle on the map first." /> : <BoldSmallText>Drag a rectangle on the map.</BoldSmallText>;
  const errorMessage = validateRegionBbox(bbox);
  return errorMessage ? <FormError message={errorMessage} /> : <BoldSmallText>{formatBboxSize(bbox, units)} · Drag a corner to adjust</BoldSmallText>;
}

/** The editor opens on the region or on the Viewer's whole view, never on the Viewer's camera, which may be the device location. */
function getInitialMapArea(region: CustomRegion | undefined, {view, satellite}: AllowedChoices): {satellite: Satellite; bounds: Bbox} {
  if (!region) return {satellite, bounds: homeBox(view, satellite)};
  return {satellite: satellitesSeeing(region.bbox).at(0) ?? satellite, bounds: region.bbox};
}

/** Creates a region, or edits `region`. */
export function RegionEditor({region}: {region: CustomRegion | undefined}): ReactNode {
  const {records} = useRuntime();
  const navigation = useNavigation();
  const choices = useAllowedChoices();
  const [{satellite, bounds}] = useState(() => getInitialMapArea(region, choices));
  const [selection, setSelection] = useState(region && convertBboxToSelection(region.bbox));
  const [isFinished, setIsFinished] = useState(false);
  const {control, handleSubmit, formState} = useNameForm(region?.name ?? '');
  const deleteDialog = useDisclosure();
  const bbox = selection && convertSelectionToBbox(selection, satellite);
  const hasChanges = formState.isDirty || bbox?.join() !== region?.bbox.join();

  // In an effect, so that DiscardPrompt has stopped blocking navigation.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  function saveRegion({name}: {name: string}): void {
    if (!bbox || validateRegionBbox(bbox) || isFinished) return;
    const draft = {id: region?.id ?? randomUUID(), name, bbox};
    const limitMessage = records.checkLimit('regions', draft);
    if (limitMessage) return notify('error', limitMessage);

    if (region) records.updateRecord('regions', region.id, draft);
    else records.addRecord('regions', draft);
    notify('success', 'Saved to Your regions.');
    setIsFinished(true);
  }

  function deleteRegion(): void {
    if (region) records.updateRecord('regions', region.id, {deleted: true});
    setIsFinished(true);
  }
  const submitForm = (): void => void handleSubmit(saveRegion)();

  const actions = (
    <>
      <Column>
        <SelectionSummary bbox={bbox} isRequired={formState.isSubmitted} />
        {choices.tier === 'free' && <SmallText color="text.secondary">Saving a region is free. Viewing it needs Pro.</SmallText>}
      </Column>
      <Row gap={8}>
        {region && <Button label="Delete" kind="quiet" icon="trash-outline" onPress={deleteDialog.open} />}
        <Button label="Save region" kind="primary" flex={1} onPress={submitForm} />
      </Row>
    </>
  );
  return (
    <>
      <EditorLayout
        map={<RegionMap satellite={satellite} initialBounds={bounds} selection={selection} onSelect={setSelection} />}
        nameField={<FormInput control={control} name="name" label="Name" placeholder="Such as Red River Valley" enterKeyHint="done" />}
        actions={actions}
      />
      <DiscardPrompt hasChanges={hasChanges && !isFinished} />
      {region && deleteDialog.isOpen && (
        <ConfirmDialog
          title="Delete this region?"
          message={`“${region.name}” will be gone for good.`}
          confirmLabel="Delete region"
          onConfirm={deleteRegion}
          onClose={deleteDialog.close}
        />
      )}
    </>
  );
}
