- id: q_word_usage_0001
  difficulty: easy
  skill: noun_senses
  word: term
  stimulus: In the savings scheme’s sequence of deposits, each *term* is double the one before.
  stem: Which sentence uses “term” with the same meaning as the sentence above?
  key: Find the tenth *term* of the series printed on the question paper.
  distractors:
  - text: The chairperson is elected for a *term* of three years.
    distractorType: wrong_sense
    rationale: A term of three years is a period in office.
  - text: “Keel” is the *term* for the timber along a boat’s base.
    distractorType: wrong_sense
    rationale: “Keel” is a term in the sense of a technical name.
  - text: One *term* of the lease forbids the tenant to keep animals.
    distractorType: wrong_sense
    rationale: A term of a lease is a condition that the parties have agreed to.
  explanation: Savings schemes have both durations and conditions, so two other senses come to mind.
    But this term belongs to a sequence and can be ==double the one before==. It is one number in
    a mathematical progression, like the tenth term of a series.

- id: q_word_usage_0002
  difficulty: hard
  skill: verb_senses
  word: credit
  stimulus: The bank’s recovery is generally *credited* to its former chief cashier.
  stem: Choose the sentence in which “credit” means what it means above.
  key: She is *credited* with inventing the modern form of the dance.
  distractors:
  - text: I could scarcely *credit* the story that the guard told us.
    distractorType: wrong_sense
    rationale: To credit a story is to believe it, and nobody is being given the honour for anything.
  - text: The refund will be *credited* to you within five working days.
    distractorType: wrong_sense
    rationale: This shares the pattern “credited to”, but it means that money is added to an account.
  - text: The magazine failed to *credit* the photographer beneath the picture.
    distractorType: wrong_sense
    rationale: This is printing a name as a formal acknowledgement, not believing someone responsible
      for a success.
  explanation: The bank and the word “to” suggest money entering an account, but what is credited
    here is a recovery. People ==believe that the cashier brought it about==. The sentence about the
    dance turns the grammar round, yet it too names someone as the cause of an achievement.

- id: q_word_usage_0003
  difficulty: hard
  skill: noun_senses
  word: disposition
  stimulus: Army rules forbid the *disposition* of surplus land by gift or private sale.
  stem: In which sentence is “disposition” used in the same sense as above?
  key: The will provides for the *disposition* of all her property.
  distractors:
  - text: The general was criticised for the *disposition* of his troops.
    distractorType: wrong_sense
    rationale: The disposition of troops is the way they are positioned; they do not change hands.
  - text: A nurse with a cheerful *disposition* is a great asset.
    distractorType: wrong_sense
    rationale: A cheerful disposition is a person’s usual temperament.
  - text: The directors showed no *disposition* to reopen the question.
    distractorType: wrong_sense
    rationale: A disposition to do something is a willingness or inclination.
  explanation: The military setting suggests arranging forces, but ==by gift or private sale== shows
    that the land is passing to new owners. Disposition here is the transfer of property, which is
    also what a will provides for.

- id: q_word_usage_0004
  difficulty: easy
  skill: phrasal_verbs
  word: set off
  stimulus: With the smoke alarm finally repaired, the electrician *set off* for home.
  stem: Which sentence uses “set off” with the same meaning as the sentence above?
  key: The trekkers *set off* before dawn to avoid the heat.
  distractors:
  - text: Smoke from the frying pan *set off* the fire alarm.
    distractorType: wrong_sense
    rationale: Setting off an alarm is causing it to sound.
  - text: A dark frame would *set off* the pale colours beautifully.
    distractorType: wrong_sense
    rationale: A frame sets off colours by making them more attractive through contrast.
  - text: This year’s losses can be *set off* against next year’s profits.
    distractorType: wrong_sense
    rationale: Losses are set off against profits when one is deducted from the other.
  explanation: 'An alarm is mentioned, but the electrician does not trigger it. The verb has no object
    and is followed by a destination: ==for home==. It means “began a journey”, which is what the
    trekkers did before dawn.'

- id: q_word_usage_0005
  difficulty: medium
  skill: verb_senses
  word: engage
  stimulus: Turn the gun’s breech slowly until you feel the two catches *engage*.
  stem: Choose the sentence in which “engage” means what it means above.
  key: The gears will not *engage* unless the clutch is fully pressed.
  distractors:
  - text: The family has *engaged* a photographer for all three days.
    distractorType: wrong_sense
    rationale: To engage a photographer is to hire one.
  - text: A good opening paragraph *engages* the reader’s attention at once.
    distractorType: wrong_sense
    rationale: To engage attention is to attract and hold it; no parts interlock.
  - text: The fleet was ordered not to *engage* the enemy before dawn.
    distractorType: wrong_sense
    rationale: To engage an enemy is to begin fighting.
  explanation: The gun suggests combat, but the things that engage are ==two catches==, parts of a
    mechanism that lock into each other. Gears engage in just the same way when their teeth fit together.

- id: q_word_usage_0006
  difficulty: hard
  skill: look_alike_words
  word: compound
  stimulus: Compound
  stem: Which sentence uses the word incorrectly?
  key: The veteran *compounded* her critics, who had written her off, by winning easily.
  distractors:
  - text: Unable to pay in full, the merchant *compounded* with his creditors.
    distractorType: wrong_sense
    rationale: To compound with creditors is to settle with them for part of what is owed.
  - text: Her manner was *compounded* of shyness and pride in equal parts.
    distractorType: wrong_sense
    rationale: “Compounded of” correctly means made up of several ingredients.
  - text: He *compounded* the original error by trying to hide it from the auditors.
    distractorType: wrong_sense
    rationale: To compound an error is to make it worse.
  explanation: “Compound” can mean to worsen, to mix or to settle a debt, but none of these can be
    done to critics. A player who proves them wrong ==confounds her critics==. The odd-looking “compounded
    with his creditors” is established legal English.

- id: q_word_usage_0007
  difficulty: hard
  skill: verb_senses
  word: determine
  stimulus: Before the appeal is heard, a surveyor must *determine* where the old fence stood.
  stem: Which sentence uses “determine” with the same meaning as the sentence above?
  key: Tests will *determine* whether the bones are human or animal.
  distractors:
  - text: The depth of the soil *determines* which crops will thrive.
    distractorType: wrong_sense
    rationale: The soil controls the outcome; it does not discover anything.
  - text: After that humiliation she *determined* never to sing in public again.
    distractorType: wrong_sense
    rationale: To determine never to do something is to make up one’s mind.
  - text: The tribunal will hear and *determine* the appeal next month.
    distractorType: wrong_sense
    rationale: A tribunal determines an appeal by ruling on it, which creates a decision instead of
      uncovering a fact.
  explanation: The court will give the ruling; the surveyor’s job is different. ==Where the old fence
    stood== is an existing fact, waiting to be discovered. “Determine” therefore means “find out”,
    as it does when tests reveal what kind of bones have been dug up.

- id: q_word_usage_0008
  difficulty: medium
  skill: sound_alike_words
  word: affect
  stimulus: Affect
  stem: Which sentence uses the word incorrectly?
  key: After months of talks, the mediator *affected* a reconciliation that has lasted ever since.
  distractors:
  - text: She *affected* not to hear the question and went on with her sewing.
    distractorType: wrong_sense
    rationale: To affect not to hear is to pretend not to.
  - text: Since his year abroad, he has *affected* a beret and a silver-topped cane.
    distractorType: wrong_sense
    rationale: To affect a style of dress is to adopt it in order to impress.
  - text: The old soldier was visibly *affected* when the names were read out.
    distractorType: wrong_sense
    rationale: A person who is visibly affected is emotionally moved.
  explanation: The mediator brought a lasting reconciliation into being. The verb for ==bringing something
    about is “effect”==. “Affect” means to influence, to move emotionally, to pretend, or to wear
    for show, and none of these describes what the talks achieved.

- id: q_word_usage_0009
  difficulty: easy
  skill: look_alike_words
  word: temper
  stimulus: Temper
  stem: In which sentence is this word used incorrectly?
  key: Someone had *tempered* with the seal on the packet of question papers.
  distractors:
  - text: A wise magistrate knows when to *temper* justice with mercy.
    distractorType: wrong_sense
    rationale: To temper one thing with another is to make it less severe.
  - text: The blade is *tempered* by careful reheating before it is sharpened.
    distractorType: wrong_sense
    rationale: Tempering is the heat treatment that toughens steel.
  - text: The *temper* of the meeting changed once the accounts were read out.
    distractorType: wrong_sense
    rationale: The temper of a gathering is its mood.
  explanation: Interfering with something secretly is ==tampering with it==. “Temper” can be followed
    by “with”, but only when one thing is softened by another, as justice is by mercy. Nothing is
    being softened when a seal is disturbed.

- id: q_word_usage_0010
  difficulty: medium
  skill: mistaken_meaning
  word: indifferent
  stimulus: Indifferent
  stem: Which sentence uses the word incorrectly?
  key: The copy is so *indifferent* from the original that even experts confuse them.
  distractors:
  - text: He was a brilliant composer but only an *indifferent* pianist.
    distractorType: wrong_sense
    rationale: An indifferent performer is a mediocre one.
  - text: The climbers pressed on, apparently *indifferent* to the cold and the danger.
    distractorType: wrong_sense
    rationale: To be indifferent to something is to be unconcerned about it.
  - text: Years of *indifferent* health had forced her to give up touring.
    distractorType: wrong_sense
    rationale: Indifferent health is rather poor health.
  explanation: Despite its form, “indifferent” ==is not the opposite of “different”==. It means either
    unconcerned or mediocre in quality. A copy that experts cannot tell from the original is “indistinguishable”
    from it.

- id: q_word_usage_0011
  difficulty: hard
  skill: look_alike_words
  word: obtain
  stimulus: Obtain
  stem: In which sentence is this word used incorrectly?
  key: The inspector asked for every document that *obtains* to the sale of the land.
  distractors:
  - text: The conditions that *obtained* before the war are now hard to imagine.
    distractorType: wrong_sense
    rationale: Conditions that obtain are those that exist at the time.
  - text: A quite different rule *obtains* when the tenant is a company.
    distractorType: wrong_sense
    rationale: A rule that obtains is one that is in force.
  - text: His long service *obtained* him a hearing, though not a pardon.
    distractorType: wrong_sense
    rationale: “Obtain” can mean to secure something for someone.
  explanation: “Obtain” can stand without an object, meaning “be in force” or “prevail”, so the sentences
    about rules and conditions are sound. It never means “relate”. Documents connected with a sale
    ==pertain to it==.

- id: q_word_usage_0012
  difficulty: easy
  skill: adjective_senses
  word: plain
  stimulus: To be *plain* with you, madam, this fabric is not worth stitching.
  stem: In which sentence is “plain” used in the same sense as above?
  key: The coach is known for *plain* speaking, however much it hurts.
  distractors:
  - text: It was *plain* to everyone that the witness was frightened.
    distractorType: wrong_sense
    rationale: What is plain to everyone is obvious.
  - text: She chose a *plain* cotton fabric with no print or border.
    distractorType: wrong_sense
    rationale: A plain fabric is one without decoration.
  - text: Leaving the scaffolding unbolted was *plain* stupidity on their part.
    distractorType: wrong_sense
    rationale: In “plain stupidity” the word adds emphasis and means “sheer”.
  explanation: The talk is of fabric, but “plain” describes the speaker, who is about to give ==an
    unwelcome opinion without softening it==. The word means “frank”, as it does in the coach’s plain
    speaking.

- id: q_word_usage_0013
  difficulty: easy
  skill: sound_alike_words
  word: principal
  stimulus: Principal
  stem: In which sentence is this word used incorrectly?
  key: She refused the gift on *principal*, although nobody would have known.
  distractors:
  - text: The early instalments cover the interest but hardly touch the *principal*.
    distractorType: wrong_sense
    rationale: The principal is the original sum of a loan.
  - text: An agent must not make a secret profit from his *principal*.
    distractorType: wrong_sense
    rationale: In law, a principal is the person for whom an agent acts.
  - text: After six years in the chorus, she was made a *principal*.
    distractorType: wrong_sense
    rationale: A principal is a leading performer in a company.
  explanation: A moral rule is a “principle”, and someone who acts from such a rule acts ==on principle==.
    “Principal” means chief, or as a noun a leading person, the person whom an agent represents, or
    a sum lent.

- id: q_word_usage_0014
  difficulty: medium
  skill: verb_senses
  word: maintain
  stimulus: The boatyard has *maintained* its output despite losing six carpenters.
  stem: Choose the sentence in which “maintain” means what it means above.
  key: The train *maintained* a steady speed all through the night.
  distractors:
  - text: The accused *maintains* that he never left the house.
    distractorType: wrong_sense
    rationale: To maintain that something is so is to insist on it.
  - text: It costs a fortune to *maintain* a wooden boat properly.
    distractorType: wrong_sense
    rationale: To maintain a boat is to keep it in good repair, not to hold a rate steady.
  - text: His stipend is too small to *maintain* a wife and child.
    distractorType: wrong_sense
    rationale: To maintain a family is to pay for its needs.
  explanation: A boatyard repairs things, but output cannot be repaired. ==Despite losing six carpenters==,
    the yard has kept production at the same level. The train does the same with its speed, not allowing
    it to drop.

- id: q_word_usage_0015
  difficulty: easy
  skill: verb_senses
  word: express
  stimulus: The owner of the oil mill *expressed* his regret at the delay.
  stem: In which sentence is “express” used in the same sense as above?
  key: Several parents *expressed* concern about the new examination dates.
  distractors:
  - text: The oil is *expressed* from the seeds in a wooden mill.
    distractorType: wrong_sense
    rationale: Oil is expressed when it is squeezed out.
  - text: The yield of each plot is *expressed* as a percentage of the total.
    distractorType: wrong_sense
    rationale: A quantity is expressed as a percentage when it is written in that form; no feeling
      is voiced.
  - text: The spare part was *expressed* to the garage and arrived overnight.
    distractorType: wrong_sense
    rationale: A part that is expressed is sent by a fast delivery service.
  explanation: Look at the object of the verb and ignore the mill. The owner expressed ==his regret==,
    so he put a feeling into words. The parents did likewise when they voiced their concern.

- id: q_word_usage_0016
  difficulty: medium
  skill: look_alike_words
  word: exercise
  stimulus: Exercise
  stem: Which sentence uses the word incorrectly?
  key: The team hopes that a win will *exercise* the ghosts of last year’s defeat.
  distractors:
  - text: The villagers are greatly *exercised* about the route of the new highway.
    distractorType: wrong_sense
    rationale: To be exercised about something is to be worried or agitated by it.
  - text: The tenant has until Friday to *exercise* his option to buy.
    distractorType: wrong_sense
    rationale: To exercise an option is to make use of it.
  - text: The whole consultation turned out to be an *exercise* in public relations.
    distractorType: wrong_sense
    rationale: An exercise in something is an activity carried out for that purpose.
  explanation: Ghosts, including the figurative ghosts of a bad memory, are driven out, and the verb
    for that is ==“exorcise”==. “Exercise” means to use a right or a quality, and in formal English
    also to worry someone.

- id: q_word_usage_0017
  difficulty: hard
  skill: verb_senses
  word: discharge
  stimulus: Though deep in debt, he continued to *discharge* the office of mayor honourably.
  stem: Choose the sentence in which “discharge” means what it means above.
  key: The trustees have *discharged* their duties with great care.
  distractors:
  - text: He sold the orchard to *discharge* his father’s debts.
    distractorType: wrong_sense
    rationale: Discharging a debt is paying it off so that it ends, not performing the work of a post.
  - text: The judge *discharged* the jury when it failed to agree.
    distractorType: wrong_sense
    rationale: Discharging a jury is releasing it from service, whereas the mayor stays in his post.
  - text: The tannery was fined for *discharging* waste into the river.
    distractorType: wrong_sense
    rationale: Discharging waste is letting it flow out.
  explanation: His debts are only background. What he discharges is ==the office of mayor==, and he
    continues to do so, which means that he goes on performing its tasks. The trustees discharge their
    duties in this sense of carrying them out.

- id: q_word_usage_0018
  difficulty: easy
  skill: noun_senses
  word: issue
  stimulus: Whether the magazine should accept tobacco advertisements became a divisive *issue*.
  stem: In which sentence is “issue” used in the same sense as above?
  key: The main *issue* before the board is whether to close the mill.
  distractors:
  - text: The interview will appear in the next *issue* of the magazine.
    distractorType: wrong_sense
    rationale: An issue of a magazine is one edition of it.
  - text: The *issue* of duplicate passbooks takes place only on Fridays.
    distractorType: wrong_sense
    rationale: The issue of passbooks is the act of giving them out.
  - text: The last ruler died without *issue*, and a cousin succeeded him.
    distractorType: wrong_sense
    rationale: To die without issue is to leave no children.
  explanation: The magazine is a decoy. The issue is ==whether it should accept the advertisements==,
    a matter on which people disagree and which has to be decided. The closing of the mill is an issue
    of the same kind.

- id: q_word_usage_0019
  difficulty: easy
  skill: set_phrases
  word: tow
  stimulus: Tow
  stem: In which sentence is this word used incorrectly?
  key: Officers who refused to *tow* the line were quietly transferred.
  distractors:
  - text: She arrived at the wedding with three small nephews in *tow*.
    distractorType: wrong_sense
    rationale: “In tow” means following along behind someone.
  - text: The disabled trawler was already under *tow* when the storm broke.
    distractorType: wrong_sense
    rationale: A vessel under tow is being pulled by another.
  - text: A passing farmer gave us a *tow* to the nearest garage.
    distractorType: wrong_sense
    rationale: “Tow” is also a noun for the act of pulling a vehicle.
  explanation: The phrase for obeying authority is ==“toe the line”==, from the picture of people
    standing with their toes at a mark. Nothing is being pulled. Every correct use of “tow” here keeps
    some idea of drawing a thing or person along behind.

- id: q_word_usage_0020
  difficulty: medium
  skill: noun_senses
  word: provision
  stimulus: The new lease makes the *provision* of security guards the landlord’s duty.
  stem: Choose the sentence in which “provision” means what it means above.
  key: The contractor is responsible for the *provision* of drinking water.
  distractors:
  - text: A *provision* in the lease allows either side to withdraw.
    distractorType: wrong_sense
    rationale: A provision in a lease is one of its clauses.
  - text: He had made no *provision* for his old age.
    distractorType: wrong_sense
    rationale: Making provision for old age is preparing for a future need.
  - text: The trekkers carried *provisions* for six days in the forest.
    distractorType: wrong_sense
    rationale: The trekkers’ provisions are the food itself, not the act of supplying it.
  explanation: A lease contains provisions, but this one is followed by ==of security guards==, and
    could be replaced by “supplying”. It names the act of making something available, as does the
    provision of drinking water.
