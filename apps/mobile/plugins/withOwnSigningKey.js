const { withAppBuildGradle } = require('expo/config-plugins');

const GUARD = `
gradle.taskGraph.whenReady { graph ->
    def signsRelease = graph.allTasks.any { it.project == project && it.name in ['packageRelease', 'signReleaseBundle'] }
    def missing = ['store.file', 'store.password', 'key.alias', 'key.password']
        .collect { 'android.injected.signing.' + it }
        .findAll { !project.findProperty(it) }
    if (signsRelease && missing) {
        throw new GradleException('A release needs your own signing key. Set ' + missing.join(', ') + '. See docs/phone.md.')
    }
}
`;

// Given no key, Expo's template signs a release with its debug key, and anybody could then publish an update.
module.exports = (config) =>
  withAppBuildGradle(config, (gradle) => {
    if (!gradle.modResults.contents.includes(GUARD)) gradle.modResults.contents += GUARD;
    return gradle;
  });
