import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { MARK } from '../../src/assets/mark';
import { dark, light } from '../../src/theme/palettes';
import { ROOT } from './bundle';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Wayword/Images.xcassets';
const LAUNCH_POINTS = 160;

function write(name: string, content: string | Buffer) {
  const file = path.join(ROOT, name);
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, content);
}

const markSvg = (colour: string, ground = '') =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 1024 1024">${ground}<svg viewBox="${MARK.viewBox}"><path fill="${colour}" fill-rule="evenodd" d="${MARK.path}"/></svg></svg>\n`;

const iconSvg = (radius: string) =>
  markSvg(
    light.onAccent,
    `<rect width="100%" height="100%" rx="${radius}" fill="${light.accent}"/>`,
  );

const markDrawable = (
  colour: string,
) => `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${MARK.canvas}dp"
    android:height="${MARK.canvas}dp"
    android:viewportWidth="${MARK.canvas}"
    android:viewportHeight="${MARK.canvas}">
    <path
        android:fillColor="${colour}"
        android:fillType="evenOdd"
        android:pathData="${MARK.path}" />
</vector>
`;

const png = (svg: string) => sharp(Buffer.from(svg)).png();

write('dev/favicon.svg', iconSvg('22%'));
write(`${ANDROID}/drawable/icon_mark.xml`, markDrawable(light.onAccent));
write(`${ANDROID}/drawable/launch_mark.xml`, markDrawable(light.accent));
write(`${ANDROID}/drawable-night/launch_mark.xml`, markDrawable(dark.accent));
// The App Store refuses an icon with an alpha channel.
write(
  `${IOS}/AppIcon.appiconset/icon.png`,
  await png(iconSvg('0')).removeAlpha().toBuffer(),
);
for (const [name, { accent }] of Object.entries({ light, dark })) {
  for (const scale of [2, 3]) {
    write(
      `${IOS}/LaunchMark.imageset/${name}@${scale}x.png`,
      await png(markSvg(accent))
        .resize(LAUNCH_POINTS * scale)
        .toBuffer(),
    );
  }
}
