skills:
  - verb_senses
  - noun_senses
  - adjective_senses
  - phrasal_verbs
  - sound_alike_words
  - look_alike_words
  - set_phrases
  - mistaken_meaning
strategyNote: |-
  Common words have many meanings, and the sentence selects one. You will be asked either to match a word’s sense or to find the sentence that misuses it. For both, ==replace the word with a plain phrase of your own==.
  1. Read the stem to see which task you have.
  2. To match a sense, define the word in the given sentence before reading the options. Ask who or what is acting, and on what.
  3. Try your definition in all four options. If it fits two, make it more exact.
  4. To find a misuse, work out what each sentence is trying to say, and ask whether this word can mean that.
  5. Confirm the error by naming the word that the writer needed. It often looks or sounds similar.
  Judge by standard written English, including formal and legal uses. Two uses match when one definition covers both, even if the subject and grammar differ. A use is incorrect only when the word does not have the required meaning or does not belong in the phrase.
  In matching questions, the usual trap is an option that shares the topic or the preposition of the given sentence but not its sense. In misuse questions, remember that ==unfamiliar does not mean wrong==. The strangest sentence is often correct, while the faulty one reads smoothly because your mind supplies the intended word.
workedExamples:
  - level: easy
    problem: |-
      The swimming coach *runs* a small bakery in the off season.
      A. She *runs* five kilometres before every training session.
      B. The road *runs* beside the canal as far as the mill.
      C. The dye *runs* if the cloth is washed in hot water.
      D. His aunt *runs* the only hostel in the valley.
    prompt: Which sentence uses “run” in the same sense as the first sentence?
    steps:
      - heading: Find the object
        text: The coach runs ==a small bakery==. The mention of sport has nothing to do with the verb.
      - heading: Supply your own word
        text: She “manages” the bakery.
      - heading: Try it in each
        text: An athlete moves quickly, a road extends and a dye spreads. Only a hostel is managed, so the answer is D.
  - level: medium
    problem: |-
      A. The fields *yield* two crops of rice a year.
      B. The door would not *yield*, however hard we pushed.
      C. The guard *yielded* his stick so fiercely that the thieves fled.
      D. After an hour, she *yielded* the floor to the next speaker.
    prompt: Which sentence uses “yield” incorrectly?
    steps:
      - heading: Paraphrase each sentence
        text: The fields produce crops, the door would not give way, the guard swung his stick, and the speaker gave up her turn.
      - heading: Test the meanings
        text: “Yield” can mean produce, give way or give up. “Yield the floor” may be unfamiliar, but it is simply a case of giving something up.
      - heading: Name the intended word
        text: A guard who surrendered his stick would frighten nobody. He ==wielded== it, so the answer is C.
  - level: hard
    problem: |-
      The landlord’s long silence *afforded* the tenants an excuse for not paying.
      A. Few tenants can *afford* the rents in the new block.
      B. We cannot *afford* to offend our only supplier.
      C. The upper deck *affords* passengers some shelter from the spray.
      D. I can *afford* only an hour for the meeting today.
    prompt: Which sentence uses “afford” in the same sense as the first sentence?
    steps:
      - heading: Ask who is acting
        text: The subject is a silence, which has no money or time to spend. The tenants are the ones who receive something.
      - heading: Define it exactly
        text: The silence ==provided them with== an excuse.
      - heading: Set aside the topic
        text: A also mentions tenants, but there the word means “have enough money for”. In B it means “risk”, and in D “spare”.
      - heading: Confirm the match
        text: The deck provides passengers with shelter. The subject is quite different, but the sense is the same. The answer is C.
