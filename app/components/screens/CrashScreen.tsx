import {Button} from '@skyperch/app/components/content/Button';
import {ScrollingPage} from '@skyperch/app/components/content/ScrollingPage';
import {StatusView} from '@skyperch/app/components/content/StatusView';
import type {ReactNode} from 'react';
import type {FallbackProps} from 'react-error-boundary';

export function CrashScreen({resetErrorBoundary}: FallbackProps): ReactNode {
  return (
    <ScrollingPage>
      <StatusView art="failed" headline="Something broke" message="Skyperch hit a problem that it didn’t expect. What you saved is still there.">
        <Button label="Start again" kind="primary" onPress={resetErrorBoundary} />
      </StatusView>
    </ScrollingPage>
  );
}
