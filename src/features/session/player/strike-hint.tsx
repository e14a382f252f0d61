import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { changeSettings } from '../../../store/settings-thunks';
import { LinkButton } from '../../../ui/button';
import { Content } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';

export function StrikeHint() {
  const dispatch = useAppDispatch();
  const hasSeenStrikeHint = useAppSelector(({ settings }) => settings.hasSeenStrikeHint);
  if (hasSeenStrikeHint) return null;
  return (
    <Content paddingVertical="md">
      <Notice
        tone="info"
        icon="strikethrough"
        message="Tap this beside an option to strike it out while you think."
        trailing={
          <LinkButton
            label="Got it"
            onPress={() => dispatch(changeSettings({ hasSeenStrikeHint: true }))}
          />
        }
      />
    </Content>
  );
}
