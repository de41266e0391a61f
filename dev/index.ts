import './frame.css';

import { registerRootComponent } from 'expo';

import { createApp } from '@/app/createApp';
import { imaging as realImaging } from '@/services/device/imaging';

import { adaptDom } from './adaptDom';
import { standInForBack } from './input/back';
import { supportKeyboard } from './input/keyboard';
import { supportMouse } from './input/mouse';
import { supportTouch } from './input/touch';
import { capture } from './standIns/capture';
import { createDisk } from './standIns/disk';
import { createGallery } from './standIns/gallery';
import { createImaging } from './standIns/imaging';
import { createPicker } from './standIns/picker';
import { createSystem } from './standIns/system';

const switches = new URLSearchParams(location.search);

adaptDom();
supportMouse();
supportTouch();
supportKeyboard();

registerRootComponent(
  createApp({
    ...createDisk({ full: switches.get('disk') === 'full' }),
    picker: createPicker({ denied: switches.get('photos') === 'denied' }),
    gallery: createGallery({ denied: switches.get('gallery') === 'denied' }),
    imaging: switches.get('imaging') === 'real' ? realImaging : createImaging(),
    capture,
    system: createSystem(standInForBack()),
  }),
);
