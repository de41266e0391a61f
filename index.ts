import { registerRootComponent } from 'expo';

import { createApp } from '@/app/createApp';
import { createCapture } from '@/services/device/capture';
import { files } from '@/services/device/files';
import { gallery } from '@/services/device/gallery';
import { imaging } from '@/services/device/imaging';
import { keyValue } from '@/services/device/keyValue';
import { picker } from '@/services/device/picker';
import { system } from '@/services/device/system';

const capture = createCapture('tmpfile');

registerRootComponent(createApp({ keyValue, files, picker, imaging, capture, gallery, system }));
