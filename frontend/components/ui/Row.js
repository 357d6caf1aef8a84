import Stack from './Stack';

export default function Row({ gap = 'sm', align = 'center', justify, wrap, style, ...stackProps }) {
  const rowStyle = {
    flexDirection: 'row',
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : 'nowrap',
  };

  return <Stack gap={gap} align={align} style={[rowStyle, style]} {...stackProps} />;
}
