jest.mock('react-native-compressor', () => ({Video: {compress: jest.fn()}}));

jest.mock('expo-video', () => {
  const {useMemo} = require('react');
  const createPlayer = (source) => ({
    source,
    status: 'readyToPlay',
    playing: false,
    currentTime: 0,
    duration: 0,
    play() {
      this.playing = true;
    },
    pause() {
      this.playing = false;
    },
    addListener: () => ({remove() {}}),
  });
  return {
    VideoView: 'VideoView',
    useVideoPlayer: (source, setUpPlayer) => useMemo(() => {
      const player = createPlayer(source);
      setUpPlayer?.(player);
      return player;
    }, [source]),
  };
});
