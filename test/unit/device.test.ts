import { EventEmitter } from 'node:events';
import { connectivityOn } from '../../src/services/device/connectivity';
import { recognizerOn } from '../../src/services/device/recognizer';
import { speakerOn } from '../../src/services/device/speaker';
import { debugBuild, releaseBuild } from '../../src/settings/build';
import { chooseVoices } from '../../src/speech/voices';

const flush = () => new Promise(resolve => setTimeout(resolve, 0));

describe('the speaker', () => {
  const HELLO = { text: 'Hola', voiceId: 'monica', rate: 1 };

  function speakerWith(platform, voices = []) {
    const events = new EventEmitter();
    const tts = {
      getInitStatus: async () => {},
      voices: async () => voices,
      setIgnoreSilentSwitch: jest.fn(),
      setDefaultVoice: jest.fn(),
      setDefaultRate: jest.fn(),
      speak: jest.fn(async () => 'latest'),
      stop: async () => {},
      addListener(event, listener) {
        events.on(event, listener);
        return { remove: () => events.off(event, listener) };
      },
    };
    return { tts, events, speaker: speakerOn(tts, platform) };
  }

  test.each([
    ['ios', [0.25, 0.5, 0.75]],
    ['android', [0.5, 1, 1.5]],
  ])('%s gets rates on its own scale', async (platform, expected) => {
    const { tts, speaker } = speakerWith(platform);
    [0.5, 1, 1.5].forEach(rate => speaker.speak({ ...HELLO, rate }));
    await flush();
    expect(tts.setDefaultRate.mock.calls).toEqual(
      expected.map(rate => [rate, true]),
    );
  });

  test('claiming the audio overrides the silent switch', async () => {
    const { tts, speaker } = speakerWith('ios');
    await speaker.claimAudio();
    expect(tts.setIgnoreSilentSwitch).toHaveBeenCalledWith('ignore');
  });

  test("speech ends with its own utterance, not an earlier one's", async () => {
    const { events, speaker } = speakerWith('android');
    const onEnd = jest.fn();
    speaker.speak(HELLO).then(onEnd);
    await flush();
    events.emit('tts-cancel', { utteranceId: 'earlier' });
    await flush();
    expect(onEnd).not.toHaveBeenCalled();
    events.emit('tts-finish', { utteranceId: 'latest' });
    await flush();
    expect(onEnd).toHaveBeenCalled();
    expect(events.eventNames()).toEqual([]);
  });

  test('a failure that comes before the id is still reported', async () => {
    const { tts, events, speaker } = speakerWith('android');
    tts.speak.mockImplementation(async () => {
      await flush();
      events.emit('tts-error', { utteranceId: 'latest' });
      return 'latest';
    });
    await expect(speaker.speak(HELLO)).rejects.toThrow('The voice failed.');
  });

  test('Stop ends speech with no word from the engine, even before it starts', async () => {
    const { tts, speaker } = speakerWith('ios');
    const unstarted = speaker.speak(HELLO);
    speaker.stop();
    await unstarted;
    expect(tts.speak).not.toHaveBeenCalled();

    const playing = speaker.speak(HELLO);
    await flush();
    speaker.stop();
    await playing;
    expect(tts.speak).toHaveBeenCalledTimes(1);
  });

  test('joke, online and missing voices are passed over', async () => {
    const voices = [
      { id: 'com.apple.speech.synthesis.voice.Bubbles' },
      { id: 'com.apple.eloquence.en-US.Grandpa' },
      { id: 'online', networkConnectionRequired: true },
      { id: 'missing', notInstalled: true },
      { id: 'com.apple.voice.compact.en-US.Samantha' },
    ].map(voice => ({ ...voice, language: 'en-US', quality: 300 }));
    const { speaker } = speakerWith('ios', voices);
    expect(chooseVoices(await speaker.voices()).en).toMatch(/Samantha/);
  });
});

describe('the recogniser', () => {
  async function listenOn(platform) {
    const voice = { start: async () => {} };
    const heard = [];
    await recognizerOn(voice, platform).start('en-GB', {
      onText: text => heard.push(text),
      onLevel: level => heard.push(level),
      onEnd: () => heard.push('END'),
      onFailure: () => heard.push('FAILURE'),
    });
    return { emit: (name, event) => voice[name]?.(event), heard };
  }

  test('on Android, the final text after the end of speech is kept', async () => {
    const { emit, heard } = await listenOn('android');
    emit('onSpeechVolumeChanged', { value: -2 });
    emit('onSpeechPartialResults', { value: ['good'] });
    emit('onSpeechEnd');
    emit('onSpeechResults', { value: ['good morning', 'could mourning'] });
    expect(heard).toEqual([0, 'good', 'good morning', 'END']);
  });

  test('on iOS, a result is partial until the end of speech', async () => {
    const { emit, heard } = await listenOn('ios');
    emit('onSpeechResults', { value: ['good'] });
    emit('onSpeechResults', { value: ['good morning'] });
    emit('onSpeechEnd');
    expect(heard).toEqual(['good', 'good morning', 'END']);
  });

  test.each([
    ['android', '7/No match', 'END'],
    ['android', "13/Didn't understand, please try again.", 'FAILURE'],
    ['ios', '1110/No speech detected', 'END'],
    ['ios', '201/Siri and Dictation are disabled', 'FAILURE'],
  ])('on %s, "%s" is %s', async (platform, message, outcome) => {
    const { emit, heard } = await listenOn(platform);
    emit('onSpeechError', { error: { message } });
    expect(heard).toEqual([outcome]);
  });
});

test('the app is online where Google is blocked, and probes no address', () => {
  const netInfo = { configure: jest.fn(), addEventListener: jest.fn() };
  const reports = [];
  connectivityOn(netInfo).watch(isOnline => reports.push(isOnline));
  const [[report]] = netInfo.addEventListener.mock.calls;
  [true, null, false].forEach(isConnected =>
    report({ isConnected, isInternetReachable: false }),
  );
  expect(reports).toEqual([true, true, false]);

  const [[settings]] = netInfo.configure.mock.calls;
  expect(settings.reachabilityUrl).toBe('');
  expect(settings.reachabilityShouldRun()).toBe(false);
});

test.each([
  ['http://10.0.2.2:8081/index.bundle?platform=android', '10.0.2.2'],
  ['http://192.168.1.20:8081/index.bundle?platform=ios', '192.168.1.20'],
  ['file:///Wayword.app/main.jsbundle', 'localhost'],
])('a debug build loaded from %s looks for the server on %s', (url, host) => {
  expect(debugBuild(url).serverAddress).toBe(`http://${host}:8787`);
});

test('a release build takes only an HTTPS address', () => {
  expect(releaseBuild('https://wayword.example.org/')).toEqual({
    serverAddress: 'https://wayword.example.org',
    allowsPlainHttp: false,
  });
  expect(releaseBuild('http://wayword.example.org').serverAddress).toBe('');
});
