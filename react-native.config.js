// ML Kit has no binary for the arm64 iOS Simulator, so `npm run ios` unlinks it.
const isMlKitExcluded = process.env.CASTMARK_EXCLUDE_ML_KIT === '1';

module.exports = {
  dependencies: isMlKitExcluded
    ? { '@react-native-ml-kit/text-recognition': { platforms: { ios: null } } }
    : {},
};
