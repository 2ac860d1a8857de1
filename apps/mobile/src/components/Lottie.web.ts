import { setWasmUrl } from '@lottiefiles/dotlottie-react';
import playerUrl from '@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm';

// The player would otherwise fetch itself from a CDN.
setWasmUrl(playerUrl);

export { default as Lottie } from 'lottie-react-native';
