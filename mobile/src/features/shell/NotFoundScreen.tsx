import type { ReactElement } from 'react';

import { FallbackScreen } from './FallbackScreen';
import { navigateHome } from './navigation';

export function NotFoundScreen(): ReactElement {
  return (
    <FallbackScreen
      icon="compass"
      title="Nothing here"
      message="This link doesn’t lead to anything in Moasori."
      actionLabel="Go to Home"
      onAction={navigateHome}
    />
  );
}
