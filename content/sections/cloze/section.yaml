skills:
  - connector
  - contrast
  - cause_and_result
  - summing_up
  - inference_from_detail
  - attitude
  - degree
  - line_of_argument
strategyNote: |-
  A cloze passage tests whether you can follow an argument. All four options fit the grammar, and several will make a sensible sentence, so ==the deciding clue usually lies in another sentence==.
  1. Read the whole passage once, skipping the blanks. Say to yourself what the writer is arguing.
  2. At each blank, reread the sentence before it and the two after it. A general remark is often explained by the example that follows.
  3. Ask whose view the blank gives. It may be a belief that the writer is about to reject.
  4. Think of a plain word of your own, then choose the option nearest to it.
  5. For a connector, name the link first: result, reason, example, contrast, concession or a stronger form of the same point.
  6. Read the paragraph again with your choice in place.
  Choose the option that ==the surrounding sentences explain or support==. It is not enough that a word could be true, or that it is often used about the topic. Each blank has its own clue, so you can leave a difficult one and still solve the rest.
  The commonest trap is the familiar phrase that completes the sentence smoothly but ignores the next one. Watch also for a word that points the right way and goes too far, for praise or blame of the wrong quality, and for a contrast word between two sentences that actually agree.
workedExamples:
  - level: easy
    problem: |-
      The old woman who sells flowers under our banyan tree says that it is the most _____ landlord in town. It has sheltered her stall for thirty years, along with a barber and a cobbler, and has never asked any of them for a rupee.
      A. ancient
      B. generous
      C. demanding
      D. unreliable
    prompt: Which word best fills the blank?
    steps:
      - heading: Read past the blank
        text: A landlord could be any of these four things, so the first sentence cannot decide. The second gives the woman’s reason.
      - heading: Find the clue
        text: The tree shelters three traders and ==has never asked any of them for a rupee==. It gives and takes nothing back.
      - heading: Test the options
        text: “Ancient” suits a banyan but leaves the remark about money unexplained. “Demanding” and “unreliable” contradict thirty years of free shelter. The answer is “generous”.
  - level: medium
    problem: |-
      Missing one day does little harm to a new habit. In our trial, volunteers who skipped a single morning walk were as likely as the rest to be walking a year later. _____, those who treated the lapse as a disaster often gave up within the week. It was the verdict that they passed on themselves that did the damage.
      A. Consequently
      B. For example
      C. That said
      D. In other words
    prompt: Which connector best fills the blank?
    steps:
      - heading: Sum up each side
        text: Before the blank, one lapse is generally harmless. After it, some people who lapsed once gave up.
      - heading: Name the link
        text: The second point is ==an exception to the first==. It limits the reassuring finding without withdrawing it.
      - heading: Reject the continuations
        text: Giving up is not a result, an example or a rewording of the claim that a lapse does little harm. Only one option introduces a qualification. The answer is “That said”.
  - level: hard
    problem: |-
      Travellers’ letters are full of complaints about the roadside inns of the caravan routes, and historians have concluded that the inns were wretched. But the letters may be _____. There is no reason to doubt a single flea. A merchant who slept soundly, however, had nothing to tell his family, and went straight on to the price of wool.
      A. exaggerated
      B. unrepresentative
      C. misdated
      D. prejudiced
    prompt: Which word best fills the blank?
    steps:
      - heading: Find the disputed step
        text: Historians move from complaints in letters to a verdict on inns in general. “But” shows that the writer doubts this step.
      - heading: Note what is conceded
        text: There is ==no reason to doubt a single flea==, so the complaints are accurate and fair. That removes the tempting “exaggerated”, and “prejudiced” with it.
      - heading: Work out the objection
        text: Good nights went unreported. The letters therefore preserve only the worst part of the travellers’ experience. Their dates are never in question.
      - heading: Name the fault
        text: Evidence can be entirely true and still be a poor sample. The answer is “unrepresentative”.
