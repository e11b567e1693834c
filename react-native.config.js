module.exports = {
  dependencies: {
    // This package bundles Google ML Kit. iOS scans with AVFoundation instead.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
