// Leaves Firebase's native code out of a build that has no Firebase files.
const { hasFirebase } = require('./config/firebase');

const unlinked = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: hasFirebase
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
