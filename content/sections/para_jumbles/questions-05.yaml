- id: q_para_jumbles_0102
  difficulty: easy
  skill: problem_and_solution
  sentences:
    - >-
      Sloping the kerb at street corners was a great help to people in wheelchairs, but it created a
      danger for blind pedestrians.
    - >-
      ==They had relied on the step== to tell them where the pavement ended and the traffic began.
    - >-
      The solution was to ==replace that warning== with a strip of raised bumps, which can be felt
      through the sole of a shoe.
    - >-
      ==These== are just high enough to stop one kind of traveller and just low enough to let the
      other roll across.
  links:
    - >-
      The blind pedestrians’ reliance on the step explains why a sloping kerb endangered them.
    - >-
      “That warning” is the step that used to mark the edge of the pavement.
    - >-
      “These” are the raised bumps, whose height suits both groups.
  explanation: >-
    A danger is announced, explained and removed. ==“That warning” refers to the step==, so the
    explanation has to come before the solution. The last sentence describes the bumps and brings
    together the two kinds of traveller with whom the paragraph began.

- id: q_para_jumbles_0103
  difficulty: medium
  skill: question_and_answer
  sentences:
    - >-
      Certain cicadas spend exactly thirteen or seventeen years underground before emerging together
      to breed.
    - >-
      ==Both numbers== can be divided only by one and themselves, and some biologists doubt that
      this is a coincidence.
    - >-
      ==Imagine, they say==, a brood that came up every twelve years, in a forest where predators
      boomed every two, three or four.
    - >-
      ==Once it had fallen into step== with any of those enemies, it would meet them at their
      strongest every single time.
    - >-
      ==Add just one year to its sleep==, and such disastrous meetings become rare.
  links:
    - >-
      “Both numbers” are thirteen and seventeen.
    - >-
      “They” are the biologists, who explain their suspicion with an imaginary brood.
    - >-
      “Those enemies” are the predators that boom every two, three or four years.
    - >-
      “Such disastrous meetings” are the repeated encounters with predators that a twelve-year brood
      would suffer.
  explanation: >-
    A fact raises a suspicion, which is supported by a thought experiment. The imaginary brood is
    set up, ==shown to fail, and only then altered==. Adding one year turns twelve into thirteen,
    which brings the paragraph back to the real cicadas.

- id: q_para_jumbles_0104
  difficulty: hard
  skill: argument_structure
  sentences:
    - >-
      The oldest known fossil of a creature is routinely reported as marking the moment when it
      first appeared.
    - >-
      ==That would be reasonable== if every animal had a fair chance of being preserved.
    - >-
      Becoming a fossil is ==like winning a lottery==, and a species that has only just arisen holds
      very few tickets.
    - >-
      It is unlikely to ==have its number come up== until it has been common and widespread for a
      long while.
    - >-
      What the rocks record is therefore ==the date of a success==, and the origin lies some unknown
      distance behind it.
  links:
    - >-
      “That” is the habit of treating the oldest fossil as the moment of first appearance.
    - >-
      The lottery shows that preservation is far too rare for every animal to have a fair chance.
    - >-
      Having its number come up continues the image of a new species holding few lottery tickets.
    - >-
      The “success” that the rocks record is the species’ having become common and widespread.
  explanation: >-
    The lottery sentence could pass for an opener, but it is there to ==deny the condition that
    preservation is likely==. Its image continues in “have its number come up”. “Therefore” then
    corrects the opening claim, and “success” rewords being common and widespread.

- id: q_para_jumbles_0105
  difficulty: hard
  skill: contrast_and_concession
  sentences:
    - >-
      Visitors admire the bare white marble of Greek statues as the height of restraint.
    - >-
      ==The sculptors themselves== would have thought such figures unfinished, for they had theirs
      painted in strong reds and blues.
    - >-
      By the time the works were dug up, ==the soil had removed the evidence==, or all but a few
      specks of it.
    - >-
      Artists ==copied what they saw==, and critics built a whole theory of good taste upon the
      copies.
    - >-
      ==It has proved so durable== that an accurate reconstruction now strikes most people as a
      vulgar mistake.
  links:
    - >-
      “Such figures” are the bare white statues, and the sculptors’ view is set against the
      visitors’.
    - >-
      “The evidence” that the soil removed is the red and blue paint.
    - >-
      What later artists saw and copied was the colourless marble that had been dug up.
    - >-
      The thing that has proved so durable is the critics’ theory of good taste.
  explanation: >-
    The paragraph starts in the present, jumps back to the sculptors and then works forward. The
    paint must be lost before anyone can copy white statues. The last link is the subtle one: ==“It”
    is the theory, not the marble or the paint==, since only a theory could make accuracy look
    vulgar.

- id: q_para_jumbles_0106
  difficulty: easy
  skill: process_steps
  sentences:
    - >-
      In the middle of Antarctica the snow never melts, so each year’s fall is buried under the
      next.
    - >-
      ==The growing weight== slowly squeezes the lower layers into ice, sealing in the air that lay
      between the flakes.
    - >-
      Scientists drill down to ==these trapped bubbles== and bring them to the surface in long
      frozen cylinders.
    - >-
      By ==crushing a slice== in the laboratory, they can sample the atmosphere of half a million
      years ago.
  links:
    - >-
      “The growing weight” is that of the snow piling up year after year.
    - >-
      “These trapped bubbles” are the air sealed into the ice.
    - >-
      The slice that “they” crush is cut from the cylinders that the scientists have brought up.
  explanation: >-
    Nature’s part of the process comes first and the scientists’ part second. Snow piles up, and its
    weight traps air. ==“These trapped bubbles” is the bridge== between the two parts, and the
    drilling has to precede the work in the laboratory.

- id: q_para_jumbles_0107
  difficulty: medium
  skill: cause_and_effect
  sentences:
    - >-
      Buses that leave the depot ten minutes apart have a maddening way of arriving in pairs.
    - >-
      ==All it takes== is for one of them to be held briefly at a signal.
    - >-
      ==It then finds extra passengers== waiting at the next stop, and loses more time in letting
      them on.
    - >-
      ==The one behind==, meanwhile, has fewer people to pick up and begins to gain.
    - >-
      Since ==each effect feeds on itself==, the gap goes on closing until there is none left.
  links:
    - >-
      “All it takes” introduces the small delay that sets off the pairing of buses.
    - >-
      The bus finds extra passengers because it was held at the signal.
    - >-
      The bus behind has fewer people to collect because the delayed one has taken them.
    - >-
      “Each effect” covers both the slowing of the first bus and the speeding up of the second.
  explanation: >-
    The opener states the result, and the rest explains it. One bus is delayed and slows further,
    while the next speeds up. ==“Each effect” needs both buses to have been described==, so the
    closing of the gap comes after “The one behind”.

- id: q_para_jumbles_0108
  difficulty: easy
  skill: reference_words
  sentences:
    - >-
      During the First World War, the British army needed to ship its new armoured vehicles without
      letting spies guess what they were.
    - >-
      ==The huge steel shapes== were therefore described, in all the paperwork, as containers for
      carrying water.
    - >-
      ==The cover story== was meant to last only until the machines had been used in battle.
    - >-
      ==But by then== the soldiers had grown used to the name, and the things have been called tanks
      ever since.
  links:
    - >-
      The false description is the army’s way of keeping its vehicles secret from spies.
    - >-
      “The cover story” is the claim that the vehicles were water containers.
    - >-
      “By then” means by the time that the machines had been used in battle.
  explanation: >-
    A need for secrecy leads to a disguise, which is then called “The cover story”. It was meant to
    be temporary, and ==“But by then” refers to the time when it should have ended==. The familiar
    name is held back until the last word.

- id: q_para_jumbles_0109
  difficulty: hard
  skill: claim_and_example
  sentences:
    - >-
      An official who prevents a disaster destroys the best evidence that she was needed.
    - >-
      One ==victim of this paradox== is the engineer who persuades a town to spend a fortune on its
      storm drains.
    - >-
      The rains come, ==the streets stay dry==, and the citizens begin to ask what all the fuss was
      about.
    - >-
      ==Her counterpart down the coast==, who did nothing, is filmed waist-deep in water directing
      the rescue.
    - >-
      It is not hard to guess ==which of them will be promoted==, or what their juniors will
      conclude.
  links:
    - >-
      The engineer is introduced as an example of an official who prevents a disaster.
    - >-
      The streets stay dry because of the drains, which is how her success hides the need for her.
    - >-
      The counterpart’s televised flood is contrasted with the dry streets for which the engineer
      gets no thanks.
    - >-
      “Which of them” needs both officials and both outcomes to be known.
  explanation: >-
    A general claim is illustrated by one official and then by her opposite. The first story must be
    finished before the second begins, since ==dry streets belong to the town with the drains== and
    cannot follow the flood. The question of promotion compares the two.

- id: q_para_jumbles_0110
  difficulty: medium
  skill: time_sequence
  sentences:
    - >-
      For centuries, painters showed a galloping horse with all four legs stretched out, like those
      of a rocking horse.
    - >-
      ==Nobody could contradict them==, because the real movement is too quick for the eye to
      follow.
    - >-
      In 1878 a row of cameras, triggered one after another, ==finally slowed it down==.
    - >-
      The animal ==did leave the ground==, the pictures showed, but only when its legs were tucked
      beneath it.
    - >-
      Some artists who ==adopted the correct pose== were told that their horses no longer seemed to
      be moving.
  links:
    - >-
      “Them” refers to the painters, whose version of the gallop could not be checked.
    - >-
      What the cameras finally slowed down is the movement that was too quick for the eye.
    - >-
      “The pictures” are those taken by the row of cameras.
    - >-
      “The correct pose” is the one with the legs tucked under, which the photographs revealed.
  explanation: >-
    An old convention survives because it cannot be checked, until cameras check it. The result
    follows the test. The two sentences about artists stand at opposite ends, because ==“the correct
    pose” is unknown until the pictures have shown it==.

- id: q_para_jumbles_0111
  difficulty: easy
  skill: contrast_and_concession
  sentences:
    - >-
      It seems obvious that bread goes stale because it dries out, and that a refrigerator should
      keep it fresh.
    - >-
      ==Yet== a loaf will harden even in a sealed bag, from which no moisture can escape.
    - >-
      ==The real cause== is its starch, which softens during baking and then slowly sets into
      crystals again.
    - >-
      ==That change== happens fastest at just above freezing, so the refrigerator is about the worst
      place that you could choose.
  links:
    - >-
      The loaf that hardens in a sealed bag contradicts the belief that staling is drying.
    - >-
      “The real cause” is offered once drying has been ruled out.
    - >-
      “That change” is the setting of the starch into crystals.
  explanation: >-
    The opener contains two beliefs, and the paragraph corrects them in turn. The sealed bag
    ==disproves the false cause before the real one is named==. The behaviour of starch in the cold
    then disposes of the second belief, about the refrigerator.

- id: q_para_jumbles_0112
  difficulty: medium
  skill: problem_and_solution
  sentences:
    - >-
      People asked in a survey whether they have ever cheated in an examination have an obvious
      reason to lie.
    - >-
      One ==way round this== is to have each of them toss a coin in private before replying.
    - >-
      ==Those who get heads== must say yes whatever the truth may be, while the rest answer
      honestly.
    - >-
      No individual ==can now be embarrassed by a confession==, since it may have been forced by
      chance.
    - >-
      The researcher, ==for her part==, knows that about half the group were made to say yes, and
      simply leaves that many out of the count.
  links:
    - >-
      The private coin toss is a way round people’s reason to lie.
    - >-
      “Those who get heads” explains what the toss of the coin decides.
    - >-
      A confession may have been forced by chance because heads obliges a person to say yes.
    - >-
      “For her part” turns from what the method does for those who answer to what it does for the
      researcher.
  explanation: >-
    The problem is followed by the method, in two steps, and then by its two benefits. The
    respondents are protected and the researcher still gets her figure. ==“For her part” marks the
    second of a pair==, so the researcher comes after the individuals.

- id: q_para_jumbles_0113
  difficulty: hard
  skill: argument_structure
  sentences:
    - >-
      The writer of a detective story has made two promises that appear to be incompatible.
    - >-
      The solution must ==come as a shock==, and every fact needed to reach it must have been shown
      in advance.
    - >-
      ==Hiding the vital clue== would break the second, so she leaves it in full view and gives it
      some other job.
    - >-
      A stopped clock that ==seems to be there to show the widow’s laziness== will not be asked what
      else it shows.
    - >-
      Having ==tutted at her housekeeping==, readers feel that they have dealt with it, and two
      hundred pages later they are astonished fair and square.
  links:
    - >-
      Surprise and full disclosure are the two promises just mentioned.
    - >-
      “The second” is the promise to show every fact in advance.
    - >-
      The stopped clock is an example of a clue that has been given some other job.
    - >-
      “Her housekeeping” is the widow’s, and blaming it stops readers from thinking further about
      the clock.
  explanation: >-
    Two promises are announced and then listed. “The second” must stay next to that list, and it
    leads to the writer’s trick. The clock illustrates the trick. ==“Her housekeeping” belongs to
    the widow, not the writer==, so the readers come after the clock, and “astonished fair and
    square” shows both promises kept.

- id: q_para_jumbles_0114
  difficulty: easy
  skill: cause_and_effect
  sentences:
    - >-
      An empty cargo ship sits too high to be stable, so it fills its tanks with seawater before
      sailing.
    - >-
      ==Along with the water== come thousands of small creatures from the harbour that it is
      leaving.
    - >-
      Weeks later, ==these stowaways== are pumped out on the other side of the world, where they may
      have no natural enemies.
    - >-
      A few ==multiply so wildly in their new home== that they choke pipes and ruin fisheries.
  links:
    - >-
      “The water” that brings in the creatures is the seawater taken into the tanks.
    - >-
      “These stowaways” are the small creatures drawn in from the harbour.
    - >-
      “Their new home” is the distant port where the creatures are pumped out.
  explanation: >-
    Follow the voyage: the ship takes in water, creatures come with it, and they are released far
    away. The damage is last, because ==“their new home” exists only after they have been pumped
    out==, and the lack of enemies explains why they multiply.

- id: q_para_jumbles_0115
  difficulty: hard
  skill: cause_and_effect
  sentences:
    - >-
      The first customer ever to tip a waiter probably got excellent service for his money.
    - >-
      ==Others noticed and did likewise==, until there was nobody left to be served worse.
    - >-
      Employers, seeing that their staff ==now had a second income==, felt free to reduce the first.
    - >-
      From then on, a diner who left nothing was ==no longer declining a luxury but docking a
      wage==.
    - >-
      ==A custom that nobody can decently escape== has thus ended by buying exactly what people used
      to get without it.
  links:
    - >-
      Other customers copy the first because they see the good service that his tip bought.
    - >-
      Staff have a dependable second income only once everybody has begun to tip.
    - >-
      Leaving no tip amounts to docking a wage because employers have cut the basic pay.
    - >-
      Nobody can decently escape the custom once refusing to tip means taking away a wage.
  explanation: >-
    Trace how each party responds to the last: one customer, all customers, the employers, and the
    diner who would like to opt out. The conclusion seems to fit after everybody has begun tipping,
    but ==“nobody can decently escape” depends on tips having become wages==.

- id: q_para_jumbles_0116
  difficulty: medium
  skill: contrast_and_concession
  sentences:
    - >-
      On many metro systems, good manners require people to stand on one side of the escalator and
      leave the other for walkers.
    - >-
      ==The custom== looks efficient, and on a short flight it may well be.
    - >-
      ==On a very long one==, few people care to climb, so half of every step travels up empty while
      a crowd gathers below.
    - >-
      One station that asked everybody to ==stand on both sides== moved considerably more
      passengers, many of them furious.
  links:
    - >-
      “The custom” is standing on one side and walking on the other.
    - >-
      “A very long one” is contrasted with the short flight on which the custom works.
    - >-
      Standing on both sides is the remedy for steps that travel up half empty.
  explanation: >-
    A custom is described, granted some merit and then faulted. ==“A very long one” borrows its noun
    from “a short flight”==, which fixes the middle pair. The station’s experiment comes last, since
    it makes sense only when we know that half the space is being wasted.

- id: q_para_jumbles_0117
  difficulty: easy
  skill: time_sequence
  sentences:
    - >-
      In 1856 an eighteen-year-old student, William Perkin, spent his holidays trying to make
      quinine out of chemicals from coal tar.
    - >-
      ==All he got== was a black sludge that stuck to the bottom of his flask.
    - >-
      While ==washing it out== with alcohol, he noticed that the liquid had turned a brilliant
      purple.
    - >-
      He dipped a piece of silk in ==this accidental dye== and found that the colour did not wash
      out.
    - >-
      Within a year he had left college and was building a factory ==to sell it to the textile
      trade==.
  links:
    - >-
      “All he got” gives the disappointing result of the attempt to make quinine.
    - >-
      What he was washing out is the sludge in the flask.
    - >-
      “This accidental dye” is the purple liquid.
    - >-
      A factory is worth building only after the dye has been shown to hold on cloth.
  explanation: >-
    The events are told in the order in which they happened: attempt, failure, chance observation,
    test, business. ==Each “it” or “this” picks up the latest substance==, from the sludge to the
    purple liquid, and the factory follows the successful test on silk.

- id: q_para_jumbles_0118
  difficulty: medium
  skill: reference_words
  sentences:
    - >-
      Mrs Gokhale taught geometry for thirty years and believed that she had left no mark on anyone.
    - >-
      At her farewell, ==a stout man whom she could not place== stood up and said that one sentence
      of hers had changed his life.
    - >-
      She ==braced herself for something about Euclid==, or perhaps about the value of hard work.
    - >-
      ==It turned out to be== “Do it again, you nearly had it”, and she had no memory of saying it
      at all.
  links:
    - >-
      The stranger’s tribute at the farewell challenges her belief that she had left no mark.
    - >-
      She is guessing which sentence of hers could have changed his life.
    - >-
      “It turned out to be” reveals the real sentence after her wrong guesses.
  explanation: >-
    The teacher’s belief sets the scene, and the stranger’s speech challenges it. His mention of one
    sentence creates suspense. ==Her guess has to come before the answer==, because “It turned out
    to be” corrects an expectation, and she could hardly brace herself after hearing the words.

- id: q_para_jumbles_0119
  difficulty: hard
  skill: argument_structure
  sentences:
    - >-
      A test that is right ninety-nine times in a hundred sounds like one whose verdict you could
      trust.
    - >-
      ==Whether you can== depends on something that the manufacturer does not control, namely how
      common the disease is.
    - >-
      Among ten thousand people screened for a rare condition, ==perhaps only one will really have
      it==.
    - >-
      The small error rate, applied to ==all the rest==, produces about a hundred false alarms.
    - >-
      Anyone ==summoned back to the clinic== is thus far more likely to belong to this crowd than to
      be the solitary patient.
  links:
    - >-
      “Whether you can” questions whether you could trust the test’s verdict.
    - >-
      The ten thousand people begin an example of why it matters how common the disease is.
    - >-
      “All the rest” are the people screened who do not have the condition.
    - >-
      “This crowd” is the hundred people who receive false alarms.
  explanation: >-
    An impression is qualified, and a worked example justifies the qualification. The example cannot
    come first, because “The small error rate” and “Whether you can” both rely on the opener. Within
    it, ==the one true case precedes “all the rest”==, and the conclusion compares the two groups.

- id: q_para_jumbles_0120
  difficulty: easy
  skill: question_and_answer
  sentences:
    - >-
      Why do migrating geese fly in a V, when a straight line or a loose crowd would be easier to
      keep?
    - >-
      ==The reason== is that each bird leaves a swirl of rising air just behind the tips of its
      wings.
    - >-
      A follower who ==positions itself in that current== gets a little lift for nothing.
    - >-
      ==The only one who receives no such help== is the leader, which is why the birds take turns at
      the front.
  links:
    - >-
      “The reason” answers the question of why geese fly in a V.
    - >-
      “That current” is the swirl of rising air behind a bird’s wing tips.
    - >-
      “No such help” refers to the free lift that a follower enjoys.
  explanation: >-
    The question opens and “The reason” replies. The rising air is described before a follower can
    use it. The leader is ==an exception to the benefit==, and an exception can be stated only after
    the benefit itself, so it comes last.

- id: q_para_jumbles_0121
  difficulty: hard
  skill: contrast_and_concession
  sentences:
    - >-
      A child who has been saying “went” for months will one day announce that she “goed” to the
      park.
    - >-
      Her parents, who ==have certainly never said such a thing==, may worry that she is slipping
      backwards.
    - >-
      ==But that is just the point==: she cannot have picked it up by listening.
    - >-
      ==Her earlier correctness== was mere imitation, whereas this is the work of someone who has
      discovered a rule.
    - >-
      All that remains is for her to learn that the language is ==less logical than she is==.
  links:
    - >-
      “Such a thing” is the child’s “goed”, which alarms her parents.
    - >-
      “The point” is that the parents have never said the word, so she cannot have copied it.
    - >-
      The discovery of a rule explains where the word came from, if not from listening.
    - >-
      The child can be called logical only after her mistake has been traced to a rule.
  explanation: >-
    The parents’ sentence contains both a worry and a passing remark, and ==“that is just the point”
    seizes on the remark==: they never said the word. Ruling out copying leads to the real source, a
    rule. The last sentence depends on it, since the language breaks the rule that she has found.

- id: q_para_jumbles_0122
  difficulty: medium
  skill: process_steps
  sentences:
    - >-
      It seems absurd that a pair of headphones could make the world quieter by adding more noise to
      it.
    - >-
      ==Sound, however==, is only a rapid series of rises and falls in the pressure of the air.
    - >-
      A microphone detects ==each rise==, a tiny speaker answers with a matching fall, and the two
      cancel out.
    - >-
      ==The trick demands such exact timing== that it works best on a drone whose next move is easy
      to predict.
    - >-
      ==That is why== the aircraft’s engines vanish while the baby in the next row does not.
  links:
    - >-
      “However” begins to dispel the absurdity by saying what sound really is.
    - >-
      “Each rise” is one of the rises in air pressure of which sound consists.
    - >-
      “The trick” is answering each rise with a matching fall.
    - >-
      Engines vanish and a baby does not because only the engines make a predictable drone.
  explanation: >-
    A paradox is resolved by a principle, and the mechanism applies that principle. A limitation
    follows. “That is why” might seem to fit after the cancelling, but it ==explains a difference
    between two noises==, and only the point about predictable drones accounts for that.

- id: q_para_jumbles_0123
  difficulty: easy
  skill: problem_and_solution
  sentences:
    - >-
      Swollen necks were once a common sight in the Kangra valley, where the soil and water contain
      very little iodine.
    - >-
      Tablets could ==supply the missing element==, but nobody could make a whole population swallow
      them for life.
    - >-
      ==What was needed== was something that everyone already ate every day, in roughly the same
      small amount.
    - >-
      Salt ==fitted the description== perfectly, and within a few years of its being fortified the
      swellings had become much rarer.
  links:
    - >-
      “The missing element” is the iodine that the valley lacks.
    - >-
      “What was needed” sets out the requirement once tablets have been found impractical.
    - >-
      “The description” is that of something that everyone eats daily in small amounts.
  explanation: >-
    The problem is followed by a remedy that will not do, and then by an account of what a good
    remedy would be like. ==Salt “fitted the description”==, so the description has to come
    immediately before it, and the cure ends the paragraph.

- id: q_para_jumbles_0124
  difficulty: medium
  skill: cause_and_effect
  sentences:
    - >-
      An embankment that keeps out nine floods in ten would seem bound to reduce the damage that a
      river does.
    - >-
      ==That calculation assumes== that people will go on living where they did before.
    - >-
      ==In practice==, a few dry years persuade them to cover the old water meadows with houses and
      workshops.
    - >-
      When ==the tenth flood== arrives, it finds more to destroy than all the other nine would have
      done together.
  links:
    - >-
      “That calculation” is the expectation that fewer floods must mean less damage.
    - >-
      “In practice” contradicts the assumption that people will stay where they were.
    - >-
      The tenth flood finds more to destroy because the meadows have been built over.
  explanation: >-
    An expectation is stated, its hidden assumption is exposed, and “In practice” shows the
    assumption to be false. “The tenth flood” echoes the opening numbers, but it belongs at the end,
    since ==“more to destroy” needs the new houses==.

- id: q_para_jumbles_0125
  difficulty: hard
  skill: claim_and_example
  sentences:
    - >-
      Economists long assumed that having an extra option can never leave a person worse off, since
      she is free to ignore it.
    - >-
      ==On that view==, a student allowed to hand in her essays at any time during the term should
      be delighted.
    - >-
      ==Yet many who are offered this freedom== ask for fixed dates, with penalties attached.
    - >-
      They know that ==the person who will be deciding== whether to work next Tuesday is not quite
      the one making plans today.
    - >-
      An option ==cannot simply be ignored== when it will be left in the hands of somebody so
      unreliable.
  links:
    - >-
      “That view” is the assumption that an extra option can never do harm.
    - >-
      “This freedom” is permission to hand in essays at any time.
    - >-
      The students’ distrust of their future selves explains why they ask for fixed dates.
    - >-
      “Somebody so unreliable” is the future self who will decide whether to work.
  explanation: >-
    A theory yields a prediction, the prediction fails, and the failure is explained. The closing
    sentence answers the opener’s “free to ignore it” and is tempting in second position, but
    ==“somebody so unreliable” is the student’s future self==, who has to be introduced first.

- id: q_para_jumbles_0126
  difficulty: easy
  skill: claim_and_example
  sentences:
    - >-
      A number that has just crossed our minds can sway our judgement even when we know it to be
      meaningless.
    - >-
      In one classroom ==demonstration of this effect==, students write down the last two digits of
      their phone numbers.
    - >-
      ==They are then asked== what they would pay for a box of chocolates whose price they do not
      know.
    - >-
      ==Those who wrote down high digits== tend to offer more, while insisting that the digits had
      nothing to do with it.
  links:
    - >-
      The classroom demonstration is an example of a meaningless number swaying judgement.
    - >-
      “They are then asked” gives the step that follows the writing down of the digits.
    - >-
      The offers can be compared only after the students have been asked what they would pay.
  explanation: >-
    The general claim comes first, since the demonstration of “this effect” refers back to it. The
    two steps of the procedure are ordered by “then”. ==The result comes after the whole
    procedure==, since nobody can offer more before being asked to name a price.

- id: q_para_jumbles_0127
  difficulty: medium
  skill: time_sequence
  sentences:
    - >-
      Scholars long believed that each Egyptian hieroglyph was a picture standing for a whole idea.
    - >-
      ==As long as they did so==, they produced translations that were poetic, confident and
      entirely wrong.
    - >-
      ==The way out== lay in the names of foreign rulers, which meant nothing in the local language
      and could only have been spelt by sound.
    - >-
      Having ==worked out a few letters from these==, Champollion tried them on native words and
      found that they worked there too.
  links:
    - >-
      “Did so” refers to believing that every sign stood for an idea.
    - >-
      “The way out” is the escape from the period of confident, wrong translations.
    - >-
      “These” are the foreign names, from which the first sound values were recovered.
  explanation: >-
    A false belief is followed by its cost and then by the escape from it. ==Foreign names come
    before native words==, because “these” points to the names and “there too” extends to a second
    case what has already worked in a first.

- id: q_para_jumbles_0128
  difficulty: hard
  skill: question_and_answer
  sentences:
    - >-
      If the stars went on for ever and had always been shining, every line of sight would end on
      one of them.
    - >-
      The whole sky ==would then blaze like the Sun==, at midnight as much as at noon.
    - >-
      Blaming ==the darkness that we actually see== on clouds of dust does not help, since in time
      these would heat up and glow too.
    - >-
      ==With that escape closed==, one of the two suppositions has to go, and astronomers have
      settled on the second.
    - >-
      If they have ==chosen correctly==, anyone who steps outside after dinner is looking at
      evidence that the stars had a beginning.
  links:
    - >-
      A sky that blazes everywhere is the consequence of every line of sight ending on a star.
    - >-
      “The darkness that we actually see” is set against the blazing sky that the argument predicts.
    - >-
      “That escape” is the attempt to blame the darkness on dust.
    - >-
      “They” are the astronomers, and their choice means denying that the stars have always been
      shining.
  explanation: >-
    The argument supposes two things, derives an absurd result, blocks an easy escape and then gives
    up a supposition. The two suppositions are far back in the opener, but ==“that escape” is the
    appeal to dust==, which must come in between. The last sentence says what rejecting “always”
    means.
