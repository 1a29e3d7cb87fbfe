// The entry of the page that a shared link opens. It is plain React DOM: nothing here may import React Native.
import { createRoot } from 'react-dom/client';
import { SharePage } from './share-page';

createRoot(document.getElementById('root')!).render(<SharePage token={location.pathname.split('/')[2] ?? ''} />);
