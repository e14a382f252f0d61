skills: [main_idea, detail, inference, vocabulary_in_context, tone]
strategyNote: |-
  A reading question asks what this writer says, which may be quite different from what you believe or what sounds wise. Choose an answer only when ==you can point to the words that support it==.
  1. Read the passage once for its argument. After each paragraph, note its job: a claim, an example, an objection or a reply.
  2. Keep the voices apart. Writers often set out a view fairly before rejecting it.
  3. Answer in your own words before you look at the options.
  4. For a detail or an inference, reread the relevant sentence and its neighbours. A sound inference is one short step from the text.
  5. For vocabulary, cover the word and supply your own. For tone, find the words that pass judgement, and check whether they are meant straight.
  6. For the main idea, ask which claim all the paragraphs serve.
  Judge by the passage alone, even if you know the subject. The best answer is right in every part, and ==as strong or as cautious as the writer is==. A blunt writer needs a blunt answer.
  The usual traps are a true detail offered as the main idea, an opponent’s view credited to the writer, familiar words rearranged into a new claim, and a sensible compromise that the passage never proposes.
workedExamples:
  - level: easy
    problem: |-
      When the town’s only cinema began showing films with subtitles, the manager expected to please a few deaf customers and annoy everyone else. Complaints did come, for about a fortnight. What he had not foreseen was the arrival of the migrant workers from the brickfields, who could read the local language from years of signboards but could not follow it spoken at speed. They now fill a third of his seats.
      A. Deaf customers came in larger numbers than he had predicted.
      B. Regular customers accepted the subtitles without protest.
      C. The subtitles drew people whom he had not had in mind.
      D. Migrant workers used the films to learn to read.
    prompt: According to the passage, what surprised the manager?
    steps:
      - heading: Find the signal
        text: The question asks about a surprise. The passage marks one with the words “What he had not foreseen”.
      - heading: Answer it yourself
        text: He had been thinking of deaf customers, and ==migrant workers came== as well.
      - heading: Check the near misses
        text: No count of deaf customers is given, so A has no support. Complaints did come, which rules out B. The workers could already read, so D twists a detail.
      - heading: Choose the match
        text: The answer is C, which puts the arrival of the workers in general terms.
  - level: medium
    problem: |-
      The new edition of the poet’s letters is a monument of industry. No laundry list has escaped its editors, and no reference to the weather goes without a footnote confirming that it did indeed rain. The dozen letters in which she explains why she stopped writing, among the finest in the language, are all here too. A reader with a free month will certainly come across them.
      A. Admiring of its thoroughness
      B. Mocking of its lack of selection
      C. Doubtful of its accuracy
      D. Disappointed by the poet’s prose
    prompt: What is the reviewer’s attitude to the new edition?
    steps:
      - heading: Collect the judgements
        text: “A monument of industry” sounds like praise. Hold it until you have seen the examples offered in its support.
      - heading: Test the praise
        text: The examples are laundry lists and footnotes about rain. Nobody who admired the editors would pick these, so the praise is ironic and A falls.
      - heading: Identify the target
        text: The best letters are called very fine, which rules out D, and no error is alleged, which rules out C. The complaint is that ==it takes a month to find what matters==.
      - heading: Match tone and target
        text: The answer is B. The reviewer is laughing at editors who left nothing out.
  - level: hard
    problem: |-
      Historians once took the growing number of lawsuits between neighbours in the district as proof that village life was becoming more quarrelsome. Yet the registers show that, while filings tripled, the number of suits pursued to judgment hardly moved. Filing was cheap, and it obliged the clerk to enter the plaintiff’s claim to a field, with the date, in a book that could not be altered. The district had no land registry until 1890. In the following decade, filings fell back to their old level.
      A. The registry settled disputes that the courts had been too slow to decide.
      B. Villagers were less quarrelsome when filings peaked than they had been before.
      C. Most plaintiffs withdrew because they could not afford to reach judgment.
      D. Many plaintiffs wanted a record of their claim more than a ruling on it.
    prompt: Which inference does the passage best support?
    steps:
      - heading: Separate the voices
        text: The quarrelsome village is the old view. “Yet” tells you that the writer is about to read the same figures differently.
      - heading: Join the facts
        text: The extra suits were not pursued. Filing created a dated record, and the extra filings stopped ==once there was another way to record a claim==.
      - heading: Refuse the extra step
        text: Doubting that quarrels increased is not the same as showing that they decreased, so B goes too far. A needs slow courts and C needs costly judgments, and neither is mentioned.
      - heading: Take the short step
        text: The answer is D. It accounts for the rise, the abandoned suits and the fall, using only what the passage supplies.
