import AsyncStorage from '@react-native-async-storage/async-storage';

const getKey = (role) => `introductionSeen/${role}`;

export const readIsIntroductionSeen = async (role) => (await AsyncStorage.getItem(getKey(role))) !== null;

export const storeIntroductionSeen = (role) => AsyncStorage.setItem(getKey(role), 'true');
