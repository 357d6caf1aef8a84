import { Callout } from '../../ui';

/** One callout for each of `explanations`. A fix that several share is offered once, on the last. */
export default function ViolationCallouts({ explanations, onFix }) {
  return explanations.map(({ code, title, message, fix }, index) => {
    const isRepeated = explanations.slice(index + 1).some((later) => later.fix === fix);
    const action = fix && !isRepeated && { title: fix.label, onPress: () => onFix(fix) };
    return <Callout key={code} tone="danger" title={title} message={message} action={action} />;
  });
}
