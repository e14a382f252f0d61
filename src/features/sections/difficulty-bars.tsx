import { DIFFICULTIES, type Difficulty } from '../../domain/content';
import type { ColorToken } from '../../ui/colors';
import { Row, Stack } from '../../ui/layout';

export function DifficultyBars({
  difficulty,
  color,
}: {
  difficulty: Difficulty;
  color: ColorToken;
}) {
  const level = DIFFICULTIES.indexOf(difficulty);
  return (
    <Row aria-hidden align="flex-end" style={{ gap: 3 }}>
      {DIFFICULTIES.map((key, index) => (
        <Stack
          key={key}
          radius="full"
          background={index <= level ? color : 'border'}
          style={{ width: 5, height: 8 + index * 5 }}
        />
      ))}
    </Row>
  );
}
