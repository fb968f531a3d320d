import which from 'which';

export const PHONE_CONTEXT_OPTIONS = {
  viewport: {width: 390, height: 844},
  locale: 'ja-JP',
  timezoneId: 'Asia/Tokyo',
};

export function getChromiumLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map(name => which.sync(name, {nothrow: true}))
      .find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return {executablePath, args: ['--disable-gpu', '--disable-quic']};
}
