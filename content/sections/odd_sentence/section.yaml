skills:
  - different_aspect
  - different_stage
  - different_viewpoint
  - misleading_link
  - opposite_stance
  - rival_explanation
  - mismatched_example
  - mismatched_remedy
  - mismatched_conclusion
  - shifted_meaning
strategyNote: |-
  All five sentences will be about the same topic, so looking for the one that sounds different seldom works. A paragraph makes one point about its topic. ==Build the paragraph and see what is left over.==
  1. Read all five and find a pair that must go together: a question and its answer, a problem and its cause, a noun and the pronoun that stands for it.
  2. Extend the pair at both ends until you have four sentences in order.
  3. Say the point of those four in a few words of your own.
  4. Try the remaining sentence at the start, at the end and in each gap. It should fail everywhere.
  5. If two sentences seem spare, remove each in turn and keep the version that leaves no reference unexplained and no promise unkept.
  The odd sentence may be true, interesting and well suited to the next paragraph of the same article. What counts is whether this line of thought has a place for it.
  Do not trust a connector on sight. “Such losses” needs losses, “likewise” needs a real likeness, and “therefore” needs a reason that leads to that very conclusion. In harder sets, the intruder often ==borrows the paragraph’s words to make a different point==: it cures another problem, illustrates another claim or takes the other side. Meanwhile a comparison that shares no words with the rest may be holding the whole argument together.
workedExamples:
  - level: easy
    problem: |-
      A. The upper one is thin, and its paper pleats are there only to catch dust.
      B. Kamble’s workshop sells its air filters mostly to garages, which order them by the hundred.
      C. Each air filter made in Kamble’s workshop has two layers with quite different jobs.
      D. Between them, the two leave the air both clean and free of smell.
      E. The lower one is packed with charcoal, which traps the fumes that slip through paper.
    prompt: Four of these sentences form a paragraph. Which one does not belong?
    steps:
      - heading: Find a firm pair
        text: “The upper one” and “The lower one” go together, and both need the two layers announced in C. That gives C, A, E.
      - heading: Extend the chain
        text: “Between them, the two” adds up the work of the layers, so D follows. The point is how the filter cleans air.
      - heading: Test what is left
        text: B names the workshop and the filters, but it is about ==who buys them==, and nothing picks that up. B is the odd sentence.
  - level: medium
    problem: |-
      A. The trouble was that borrowers who had kept a drill too long were ashamed to face the desk.
      B. Once they could leave it in an unattended locker, most of the missing stock came back.
      C. A tool-lending club assumed that its overdue equipment had been stolen.
      D. Such thefts became rarer once the club began to stamp its name on the equipment.
      E. A few home visits showed that nobody had any wish to keep it.
    prompt: Four of these sentences form a paragraph. Which one does not belong?
    steps:
      - heading: Start with the belief
        text: C reports what the club “assumed”, a word that often prepares for a correction. E supplies one.
      - heading: Notice two remedies
        text: B offers a locker and D offers a stamp. Ask which problem each would solve.
      - heading: Match remedy to cause
        text: A says that the real cause was shame. An unattended locker removes the shame, so the chain is C, E, A, B.
      - heading: Reject the false link
        text: “Such thefts” seems to follow C, but the paragraph shows that ==there were no thefts==. D is the odd sentence.
  - level: hard
    problem: |-
      A. Nobody praises a roof on the nights when it does not leak.
      B. An engineer who restores a failed network at midnight is thanked by the whole company.
      C. Companies therefore do well to promote the engineers whose networks have demanded the most rescues.
      D. Her colleague, whose network never fails, is in the position of that roof.
      E. Good maintenance suffers from the fact that its only product is an absence of events, as any householder knows.
    prompt: Four of these sentences form a paragraph. Which one does not belong?
    steps:
      - heading: Keep the strange sentence
        text: A seems to have wandered in from another subject. But D says “that roof”, so A is needed.
      - heading: Build the argument
        text: E makes the claim and mentions the householder, A illustrates it, and B and D carry it over to two engineers. The order is E, A, B, D.
      - heading: State the point
        text: The writer regrets that rescue is noticed while prevention is not.
      - heading: Check the conclusion
        text: C sounds like an ending, but “do well” ==approves of the very habit that the writer criticises==. C is the odd sentence.
