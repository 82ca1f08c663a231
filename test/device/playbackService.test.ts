import { advanceSeconds, createPlayingFixture } from './support/player';

async function simulateCall({ setCallActive }) {
  setCallActive(true);
  await advanceSeconds(10);
  setCallActive(false);
  await advanceSeconds(1);
}

describe.each(['android', 'ios'])('lock-screen controls on %s', platform => {
  test('pause and play are applied and reported', async () => {
    const { pressRemoteControl, statuses } = await createPlayingFixture(platform);
    pressRemoteControl('Pause');
    await advanceSeconds(1);
    pressRemoteControl('Play');
    await advanceSeconds(1);

    expect(statuses).toEqual(['paused', 'playing']);
  });

  test('stop unloads the track', async () => {
    const { pressRemoteControl, native } = await createPlayingFixture(platform);
    pressRemoteControl('Stop');
    await advanceSeconds(1);

    expect(native.queue).toEqual([]);
  });

  test('a double tap on stop is reported once', async () => {
    const { pressRemoteControl, statuses } = await createPlayingFixture(platform);
    pressRemoteControl('Stop');
    pressRemoteControl('Stop');
    await advanceSeconds(5);

    expect(statuses).toEqual(['stopped']);
  });

  test.each([
    [40, 25],
    [5, 0],
  ])('jump back moves from %d s to %d s', async (position, expectedPosition) => {
    const { player, pressRemoteControl, native } = await createPlayingFixture(platform);
    await Promise.all([player.pause(), player.seekTo(position)]);
    pressRemoteControl('JumpBackward');
    await advanceSeconds(1);

    expect(native.position).toBe(expectedPosition);
  });

  test('play without a track does nothing', async () => {
    const { player, pressRemoteControl, native } = await createPlayingFixture(platform);
    player.stop();
    pressRemoteControl('Play');
    await advanceSeconds(1);

    expect(native.playWhenReady).toBe(false);
  });
});

test('a second start of the Android service does not duplicate a control', async () => {
  const { player, runPlaybackService, pressRemoteControl, native } =
    await createPlayingFixture('android');
  await Promise.all([runPlaybackService(), player.pause(), player.seekTo(40)]);
  pressRemoteControl('JumpBackward');
  await advanceSeconds(1);

  expect(native.position).toBe(25);
});

describe.each(['android', 'ios'])('interruptions on %s', platform => {
  test('disconnecting headphones is reported as a pause', async () => {
    const { disconnectHeadphones, statuses } = await createPlayingFixture(platform);
    disconnectHeadphones();
    await advanceSeconds(0.1);

    expect(statuses).toEqual(['paused']);
  });

  test('a track that the user paused stays paused after a call', async () => {
    const fixture = await createPlayingFixture(platform);
    await fixture.player.pause();
    await simulateCall(fixture);

    expect(fixture.statuses).toEqual(['paused']);
  });
});

test('a call on iOS pauses the track until the user resumes it', async () => {
  const fixture = await createPlayingFixture('ios');
  await simulateCall(fixture);

  expect(fixture.statuses).toEqual(['paused']);
});

test('a call on Android is reported as a pause that ends with the call', async () => {
  const fixture = await createPlayingFixture('android');
  await simulateCall(fixture);

  expect(fixture.statuses).toEqual(['paused', 'playing']);
});

test('play during a call on Android is answered with a pause', async () => {
  const { player, setCallActive, statuses } = await createPlayingFixture('android');
  player.pause();
  await advanceSeconds(1);
  setCallActive(true);
  player.play();
  await advanceSeconds(1);

  expect(statuses).toEqual(['paused', 'paused']);
});
