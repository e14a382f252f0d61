skills:
  - degree_and_manner
  - cause_and_effect
  - purpose_and_function
  - part_and_position
  - person_and_role
  - action_and_object
  - defining_quality
  - synonym_and_antonym
  - sequence_and_sign
  - kind_and_category
strategyNote: |-
  An analogy asks how two words are related, not what they are about. The answer often comes from a quite different subject, so ==put the relationship into one sentence== before you look at the options.
  1. Define one word by means of the other: “A quarry is a place from which stone is dug.” A loose link such as “goes with” will not do.
  2. If the pair makes no sense, try another meaning. The options show whether a word such as “flag” or “check” is a noun or a verb.
  3. Put each option into your sentence, keeping the words in the same order. When a single word is missing, use the sentence to predict it.
  4. If two options survive, sharpen the sentence. Does it prevent or cure? Is the quality real, pretended or excessive? Does the person do the action or receive it?
  5. Test the remaining options before you settle.
  Judge by what the words mean. A link that ==holds by definition== beats one that merely happens to be true in some cases: a widower must have been married, but he need not be old.
  The commonest trap is an option from the same topic with a different link. Watch also for the right link in reverse order, for a difference of degree passed off as a likeness, and for a familiar meaning of a word that hides the one intended.
workedExamples:
  - level: easy
    problem: |-
      Sieve : lumps
      A. Oven : cakes
      B. Filter : impurities
      C. Flask : liquids
      D. Grater : shreds
    prompt: Which pair is related in the same way as the given pair?
    steps:
      - heading: Write the sentence
        text: A sieve is used ==to separate out unwanted== lumps.
      - heading: Ignore the topic
        text: Ovens and graters belong in the same kitchen as a sieve, but they produce cakes and shreds. They do not take them out of a mixture.
      - heading: Test the rest
        text: >-
          A flask holds liquids that we want to keep. A filter is used to separate out unwanted impurities, so the answer is “Filter : impurities”.
  - level: medium
    problem: |-
      Tooth : fluoride :: timber : ?
      A. termite
      B. putty
      C. creosote
      D. sawmill
    prompt: Which word best completes the analogy?
    steps:
      - heading: Link the first pair
        text: Fluoride is applied to a tooth for its good. That removes “termite”, which attacks timber, and “sawmill”, where it is cut.
      - heading: Sharpen the sentence
        text: Both putty and creosote are applied to timber, so ask what fluoride does. It ==guards against decay in advance==; it does not fill a hole.
      - heading: Separate prevention from repair
        text: Putty fills damage that is already done, as a dental filling would. Creosote is painted on to keep wood from rotting. The answer is “creosote”.
  - level: hard
    problem: |-
      Simper : smile
      A. Beam : grin
      B. Mince : walk
      C. Bellow : call
      D. Scowl : frown
      E. Stammer : speak
    prompt: Which pair is related in the same way as the given pair?
    steps:
      - heading: Try a first sentence
        text: To simper is to smile in a particular way. Nearly every option fits that, so the sentence has to name the way.
      - heading: Name the manner
        text: A simper is coy and put on. To simper is to smile ==in an affected manner==.
      - heading: Reject the near misses
        text: Beaming and scowling share the topic of faces, but one is radiant and the other angry. Bellowing is loud, and stammering is involuntary. None is a pose.
      - heading: Check the second meaning
        text: >-
          Beside “walk”, “mince” cannot mean to chop finely. It means to walk with affectedly short, dainty steps. The answer is “Mince : walk”.
