import config from '../../app.json';

export const APP_VERSION: string = config.expo.version;
