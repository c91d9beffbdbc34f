import ScaledText from './ScaledText';

export default function SectionHeading(textProps) {
  return <ScaledText role="heading" aria-level={2} weight="semibold" {...textProps} />;
}
