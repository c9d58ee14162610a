// Gradle and Xcode run this in every build: checkPhoneInputs.ts SETTINGS_FILE BUILD_TYPE
import {phoneInputProblems} from './phoneInputs';
import {reportProblems} from './reportProblems';

const [settingsFile = '.env.phone', buildType = 'release'] =
  process.argv.slice(2);

reportProblems(
  phoneInputProblems({
    settingsFile,
    mapPage: 'map/dist/map/index.html',
    release: !/^debug/i.test(buildType),
  }),
);
