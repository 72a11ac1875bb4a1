import type { ReactElement } from 'react';

import { FailureScreen } from './FailureScreen';
import { navigateHome } from './navigation';

export function NotFoundScreen(): ReactElement {
  return (
    <FailureScreen
      icon="compass"
      title="Nothing here"
      message="This link doesn’t lead to anything in Moasori."
      actionLabel="Go to Home"
      onAction={navigateHome}
    />
  );
}
