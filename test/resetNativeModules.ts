import AsyncStorage from '@react-native-async-storage/async-storage';

import { permissionStatuses } from './mocks/expoCamera';
import { setIsOnline } from './mocks/expoNetwork';
import { videoPlayers } from './mocks/expoVideo';

beforeEach(async () => {
  await AsyncStorage.clear();
  setIsOnline(true);
  Object.assign(permissionStatuses, { camera: 'granted', microphone: 'granted' });
  videoPlayers.length = 0;
});
