import {configure} from '@testing-library/react-native';

// The first render loads most of React Native, which is slow on a small machine.
configure({asyncUtilTimeout: 20_000});
