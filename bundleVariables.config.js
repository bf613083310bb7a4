/** The environment variables that Babel inlines. See docs/device-builds.md. */
module.exports = ['API_BASE_URL', 'GOOGLE_ANDROID_CLIENT_ID', 'GOOGLE_IOS_CLIENT_ID'];
