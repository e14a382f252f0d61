skills:
  - contrast
  - cause_and_result
  - elaboration
  - degree
  - change_over_time
  - negation
  - comparison
  - paradox
  - implied_attitude
strategyNote: |-
  Every option fits the grammar, and several will suit the topic. Only one is demanded by the sentence, which always contains ==a clue that decides the blank==. Your task is to find that clue before the options distract you.
  1. Read to the full stop without looking at the options. The clue often comes last.
  2. Mark the signals. “Because”, “so” and a colon continue an idea; “although”, “yet” and “far from” reverse it; “even” and “not merely” push it further.
  3. Ask whose view the blank gives, and when. It may be what people feared, what was once believed or what the writer denies.
  4. Put a plain word of your own in the blank, then choose the option nearest to it.
  5. With two blanks, start with the one that has the firmer clue. Then read the whole sentence with both words in place.
  Judge by the sentence alone. A word that could be true is not enough: the answer is the word that ==gives every part of the sentence a job==. With two blanks, both words must be right.
  The commonest trap is a word that echoes the topic but ignores a signal. Watch also for a word that points the right way but is too weak or too strong, for two negatives that cancel each other, and for a pair of words that suit each other but not the rest of the sentence.
workedExamples:
  - level: easy
    problem: |-
      Although the new footbridge looks _____, it has carried festival crowds and withstood two floods without needing a single repair.
      A. sturdy
      B. flimsy
      C. costly
      D. ungainly
    prompt: Which word best completes the sentence?
    steps:
      - heading: Mark the signal
        text: “Although” tells you that the way the bridge looks is at odds with the way it has performed.
      - heading: Find the clue
        text: It has taken crowds and floods ==without needing a single repair==, so it is strong.
      - heading: Predict a word
        text: The opposite of strong is “weak”. “Sturdy” matches the clue but ignores “although”, while “costly” and “ungainly” are faults that have nothing to do with strength.
      - heading: Match and reread
        text: The bridge looks weak but has proved strong. The answer is “flimsy”.
  - level: medium
    problem: |-
      The treasurer’s reputation for _____ was so firmly established that when she, of all people, proposed an expensive new clubhouse, the members concluded that it must be _____ and voted for it at once.
      First blank:
      A. extravagance
      B. thrift
      C. tact
      Second blank:
      A. indispensable
      B. unaffordable
      C. ornamental
    prompt: Which word best fills each blank?
    steps:
      - heading: Start with the firmer clue
        text: The members voted for the clubhouse at once, so they concluded something in its favour. That removes “unaffordable”, and a merely “ornamental” building would not be urgent.
      - heading: Use the aside
        text: The words ==she, of all people== show that an expensive proposal was out of character. She is known for “thrift”; from someone known for extravagance or tact it would be no surprise.
      - heading: Read the pair together
        text: If even a famous saver wants to spend, the need must be real. The answer is “thrift” and “indispensable”.
  - level: hard
    problem: |-
      The finding that the island’s songbirds sing just as elaborately when reared alone in soundproof rooms is awkward for those who have held up their song as a triumph of _____.
      A. instinct
      B. imitation
      C. stamina
      D. complexity
      E. isolation
    prompt: Which word best completes the sentence?
    steps:
      - heading: Work out the finding
        text: Birds that have never heard another bird still sing the full song. The song must therefore be inborn.
      - heading: Ask whose view it is
        text: The blank does not state the finding. It states the view of people for whom the finding ==is awkward==, so it must be a view that the finding contradicts.
      - heading: Reject the echo
        text: “Instinct” is the word that the experiment brings to mind, but its supporters would be delighted. “Isolation” only echoes the soundproof rooms, and the result does nothing to deny the song’s “complexity” or the birds’ “stamina”.
      - heading: Choose the defeated view
        text: The people in difficulty are those who said that the birds learn by copying one another. The answer is “imitation”.
