import {Button} from '@skyperch/app/components/content/Button';
import {Dialog} from '@skyperch/app/components/content/Dialog';
import {notify} from '@skyperch/app/components/content/Notices';
import {Row} from '@skyperch/app/components/core';
import {BodyText, HeavyBodyText} from '@skyperch/app/components/text';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import {useState, type ReactNode} from 'react';

const BROWSER_STEPS = ['Select the icon at the left of the address bar.', 'Open this site’s settings and allow Location.', 'Come back and select Locate again.'];

function BrowserSettingsDialog({onClose}: {onClose: () => void}): ReactNode {
  return (
    <Dialog title="Your browser’s settings" onClose={onClose} actions={<Button kind="primary" label="Done" onPress={onClose} />}>
      <BodyText color="text.secondary">A website can’t open them for you.</BodyText>
      {BROWSER_STEPS.map((step, index) => (
        <Row key={step} alignItems="flex-start" gap={12}>
          <HeavyBodyText color="accent">{index + 1}</HeavyBodyText>
          <BodyText flex={1}>{step}</BodyText>
        </Row>
      ))}
    </Dialog>
  );
}

export function LocationDeniedDialog({onClose}: {onClose: () => void}): ReactNode {
  const {openSettings} = useRuntime().device.location;
  const [showsBrowserSteps, setShowsBrowserSteps] = useState(false);
  if (showsBrowserSteps) return <BrowserSettingsDialog onClose={onClose} />;

  function handleSettingsPress(): void {
    if (!openSettings) return setShowsBrowserSteps(true);
    onClose();
    openSettings().catch(() => notify('error', 'Settings didn’t open. Open them yourself and allow location for Skyperch.'));
  }

  const actions = (
    <>
      <Button kind="primary" icon="settings-outline" label={openSettings ? 'Open Settings' : 'Browser Settings'} onPress={handleSettingsPress} />
      <Button kind="quiet" label="Not now" onPress={onClose} />
    </>
  );
  return (
    <Dialog title="Location access is off" onClose={onClose} actions={actions}>
      <BodyText color="text.secondary">
        To center the map on where you are, allow location in Settings. Skyperch uses it for nothing else, and it never leaves this device.
      </BodyText>
    </Dialog>
  );
}
