- id: q_para_jumbles_0048
  difficulty: easy
  skill: problem_and_solution
  sentences:
    - >-
      Wheat grown year after year in the same field gradually uses up the nitrogen in the soil.
    - >-
      Medieval farmers knew ==only one cheap cure==, which was to leave the land idle every second
      or third year.
    - >-
      Their descendants learnt that ==the wasted season== could be spent growing clover, which puts
      nitrogen back.
    - >-
      Better still, ==the new crop== fed cattle through the winter, and their dung enriched the
      ground further.
  links:
    - >-
      Leaving the land idle is the cure for the soil exhaustion just described.
    - >-
      “The wasted season” is the year in which medieval farmers left the land idle.
    - >-
      “Better still” adds a second benefit of the new crop, clover, to its restoring of nitrogen.
  explanation: >-
    A problem is followed by an old remedy and then a better one. Two sentences mention nitrogen,
    but they are not neighbours: ==“the wasted season” needs the idle year== to come between them.
    “Better still” adds a further advantage of clover and closes the paragraph.

- id: q_para_jumbles_0049
  difficulty: hard
  skill: contrast_and_concession
  sentences:
    - >-
      Before ether, a surgeon’s reputation rested on speed, and the best could take off a leg in
      under a minute.
    - >-
      One might expect that ==abolishing the agony which made haste necessary== would at once have
      saved a great many lives.
    - >-
      A sleeping patient, however, ==was an invitation== to cut deeper, stay longer and attempt what
      nobody had dared before.
    - >-
      ==Ambition== had acquired a head start of twenty years on any understanding of infection.
    - >-
      Until antiseptics ==closed the gap==, many people slept peacefully through operations that
      killed them a week later.
  links:
    - >-
      The “haste” that ether made unnecessary is the speed on which surgeons had built their
      reputations.
    - >-
      “However” overturns the expectation that painless surgery would at once save lives.
    - >-
      “Ambition” sums up the surgeons’ new urge to cut deeper and attempt more.
    - >-
      “The gap” is the twenty-year lead of surgical ambition over knowledge of infection.
  explanation: >-
    The old situation creates an expectation, and “however” upsets it. The remaining links are
    rewordings. Cutting deeper and daring more become “Ambition”, and ==its head start becomes “the
    gap”==. The deaths a week later finally show why the hoped-for saving of lives did not arrive.

- id: q_para_jumbles_0050
  difficulty: easy
  skill: process_steps
  sentences:
    - >-
      Engineers planning a suspension bridge below Niagara Falls had no safe way to get the first
      line across the gorge.
    - >-
      ==They offered a prize== to anyone who could fly a kite to the other side, and a teenager won
      it.
    - >-
      ==His string== was used to pull over a cord, and the cord to pull over a rope.
    - >-
      ==That in turn== was strong enough to haul the wire cable from which the builders could begin
      their work.
  links:
    - >-
      The prize for flying a kite is the engineers’ way of getting a first line across.
    - >-
      “His string” belongs to the teenager who flew the kite.
    - >-
      “That in turn” is the rope, the last and strongest thing to have been pulled over.
  explanation: >-
    The problem of crossing the gorge opens, and the kite contest solves it. After that, ==each line
    pulls a heavier one==: string, cord, rope, cable. “His” needs the teenager, and “in turn” shows
    that the hauling of the cable continues a series already begun.

- id: q_para_jumbles_0051
  difficulty: medium
  skill: time_sequence
  sentences:
    - >-
      For a century and a half, the right to print a book in England belonged to a guild of
      printers, and it never expired.
    - >-
      When Parliament let ==this monopoly== lapse, the members begged for its return and got
      nowhere.
    - >-
      They ==did better== once they stopped mentioning themselves and began to plead for the
      starving author.
    - >-
      The law that ==rewarded this change of tactics== in 1710 contained an unwelcome surprise: the
      new right would run out after a fixed term.
  links:
    - >-
      “This monopoly” is the guild’s permanent right to print books.
    - >-
      “Did better” compares the appeal on behalf of authors with the begging that got nowhere.
    - >-
      The “change of tactics” is the printers’ decision to plead for authors rather than for
      themselves.
  explanation: >-
    The printers hold a privilege, lose it and make two attempts to recover it. ==The failed attempt
    must precede the one that “did better”==. The resulting law comes last, and its fixed term is a
    surprise because the right described at the start never expired.

- id: q_para_jumbles_0052
  difficulty: hard
  skill: argument_structure
  sentences:
    - >-
      Excavators of the Indus cities have found no royal tombs, no certain palaces and no carvings
      of victorious kings.
    - >-
      Some have taken ==the silence== to mean that nobody was in charge.
    - >-
      ==A drain, though==, works only if it slopes the right way past every house in the street, and
      these cities had kilometres of them.
    - >-
      Somebody must have ==fixed the levels== and been able to overrule the neighbour who objected.
    - >-
      What is missing from the ruins may be not ==authority itself== but merely its habit of showing
      off.
  links:
    - >-
      “The silence” is the absence of tombs, palaces and royal carvings.
    - >-
      The drains are brought in as evidence against the view that nobody was in charge.
    - >-
      The need for someone to fix the levels follows from the need for every drain to slope
      correctly.
    - >-
      The conclusion that authority existed without display rests on someone’s having had the power
      to overrule a neighbour.
  explanation: >-
    The order is evidence, one reading of it, counter-evidence, inference and a better reading. The
    sentence on what is missing could seem to answer the idea that nobody was in charge directly.
    But it is ==the conclusion earned by the drains==, and “though” marks the drains as the point
    where the writer first disagrees.

- id: q_para_jumbles_0053
  difficulty: medium
  skill: contrast_and_concession
  sentences:
    - >-
      Under a microscope, Roman concrete turns out to be speckled with small white lumps of lime.
    - >-
      ==These were long put down== to lazy mixing, an odd lapse in builders who were so particular
      about everything else.
    - >-
      Recent experiments suggest that ==the supposed flaw== is one reason why their walls are still
      standing.
    - >-
      When rain seeps into a crack, it ==dissolves some of the lime==, which hardens again and seals
      the gap.
    - >-
      A modern mix, being ==more thoroughly blended==, has no such store of material with which to
      mend itself.
  links:
    - >-
      “These” are the white lumps of lime, and lazy mixing is the old explanation for them.
    - >-
      “The supposed flaw” is the lumpiness that had been blamed on lazy mixing.
    - >-
      The sealing of cracks explains how the lumps could help to keep walls standing.
    - >-
      “No such store” and “mend itself” look back to the lime that seals cracks in the ancient
      concrete.
  explanation: >-
    An observation receives an old explanation and then a new one. The new claim, that the flaw is
    useful, ==comes before the mechanism that supports it==. The comparison with modern concrete
    must wait until the end, because “mend itself” means nothing until the sealing of cracks has
    been described.

- id: q_para_jumbles_0054
  difficulty: easy
  skill: cause_and_effect
  sentences:
    - >-
      A farmer in nineteenth-century America often had just one shop within reach, and paid whatever
      its owner chose to ask.
    - >-
      Then the post began bringing him ==thick catalogues from the city==, with a price printed
      beside every article.
    - >-
      Even if he ==never ordered from them==, he now knew what a pair of boots or a stove ought to
      cost.
    - >-
      Shopkeepers found ==this knowledge== so damaging that some are said to have paid children to
      collect the books for burning.
  links:
    - >-
      “Then” marks the arrival of catalogues as the change in the life of a farmer who had only one
      shop.
    - >-
      “Them” refers to the catalogues, whose printed prices teach the farmer what things should
      cost.
    - >-
      “This knowledge” is the farmer’s new sense of a fair price.
  explanation: >-
    The farmer’s helplessness is the starting point, and “Then” introduces what changed it. Printed
    prices give him information, and ==“this knowledge” is what hurts the shopkeepers==. Their
    reaction therefore follows the sentence in which he learns what boots ought to cost.

- id: q_para_jumbles_0055
  difficulty: hard
  skill: argument_structure
  sentences:
    - >-
      Linear perspective is often described as the discovery of how things really look.
    - >-
      ==What it captures== is how they look to someone who has shut one eye and is keeping perfectly
      still.
    - >-
      Nobody has ever ==explored a garden or a city in that condition==.
    - >-
      The painter of a Chinese scroll, whose viewpoint drifts along the river, was ==recording what
      it is like to wander==.
    - >-
      To say that he ==got the geometry wrong== is to mark him down in an examination that he never
      sat.
  links:
    - >-
      The still, one-eyed viewer narrows the claim that perspective shows how things really look.
    - >-
      “That condition” is having one eye shut and keeping perfectly still.
    - >-
      The scroll painter’s drifting viewpoint records the way in which people do explore a place.
    - >-
      “He” is the scroll painter, whose different aim makes the charge of bad geometry unfair.
  explanation: >-
    A common claim is cut down in two steps: perspective assumes a frozen viewer, and ==real viewers
    move about==. That prepares the way for a painter who records movement. The defence of him comes
    last, since it depends on our knowing what he was trying to do.

- id: q_para_jumbles_0056
  difficulty: medium
  skill: reference_words
  sentences:
    - >-
      Silent films crossed borders with an ease that today’s producers can only envy.
    - >-
      Since ==all their words were on printed cards==, a distributor had only to snip these out and
      splice in translations.
    - >-
      ==The same operation== could change the story, turning a mistress into a sister wherever the
      local censor was strict.
    - >-
      Recorded speech put an end to ==both conveniences==, and for the first time an actor’s accent
      could finish his career.
  links:
    - >-
      The replaceable cards explain why silent films crossed borders so easily.
    - >-
      “The same operation” is snipping out the cards and splicing in new ones.
    - >-
      “Both conveniences” are easy translation and easy alteration of the story.
  explanation: >-
    A claim is followed by its reason, the printed cards. “The same operation” finds a second use
    for swapping them. The arrival of sound might seem to follow translation directly, but ==“both
    conveniences” requires two uses== to have been described.

- id: q_para_jumbles_0057
  difficulty: easy
  skill: time_sequence
  sentences:
    - >-
      When crosswords became a craze in the 1920s, the grander newspapers dismissed them as a waste
      of working hours.
    - >-
      ==One of the loudest of these critics==, in New York, went on refusing to print a puzzle for
      nearly twenty years.
    - >-
      It ==gave in== only in 1942, on the ground that readers needed some distraction from news of
      the war.
    - >-
      ==That reluctant concession== has grown into one of the main reasons why people subscribe to
      the paper.
  links:
    - >-
      “These critics” are the grander newspapers that dismissed crosswords.
    - >-
      The paper can give in only after its long refusal has been described.
    - >-
      “That reluctant concession” is the decision of 1942 to print a puzzle.
  explanation: >-
    The paragraph narrows from newspapers in general to one of them, and then follows that one
    through time. ==Refusing comes before giving in==, and “That reluctant concession” renames the
    giving in while bringing the story up to the present.

- id: q_para_jumbles_0058
  difficulty: hard
  skill: contrast_and_concession
  sentences:
    - >-
      Clerks once copied letters into bound volumes, in the order in which they happened to be sent.
    - >-
      Finding everything about one customer ==might take all day==, but nothing could be slipped in
      or out without leaving a trace.
    - >-
      The filing cabinet ==reversed the bargain== by letting each sheet stand loose among others on
      the same subject.
    - >-
      Any paper ==could be had in seconds==, provided that the last person to use it had been both
      careful and honest.
    - >-
      Trust that had been ==stitched into the binding== now had to be placed in the staff.
  links:
    - >-
      The slow search and the security both result from copying letters into bound volumes by date.
    - >-
      “The bargain” is the exchange of slow searching for safety from tampering.
    - >-
      Quick retrieval that depends on honesty spells out what reversing the bargain means.
    - >-
      Trust moves to the staff because the loose papers are safe only with careful and honest users.
  explanation: >-
    Each system is described and then weighed. Bound volumes are slow but secure, and that trade is
    ==“the bargain” which the cabinet reverses==. The new terms, fast but insecure, must be spelt
    out before the closing sentence can observe that trust has shifted from the binding to the
    staff.

- id: q_para_jumbles_0059
  difficulty: medium
  skill: cause_and_effect
  sentences:
    - >-
      An airship grows lighter with every hour that it flies, because its engines are steadily
      burning their fuel.
    - >-
      ==This sounds like an advantage==, but a craft that keeps rising is very difficult to bring
      down.
    - >-
      Early captains ==restored the balance== by letting out some of the hydrogen, which was cheap
      to replace.
    - >-
      Helium was ==far too costly to throw away==, so ships that used it made up the weight by
      collecting water from their own exhaust.
  links:
    - >-
      What sounds like an advantage is the airship’s growing lighter.
    - >-
      Letting out hydrogen is the first remedy for a craft that keeps rising.
    - >-
      Helium’s cost is contrasted with the cheap hydrogen that captains simply let out.
  explanation: >-
    A fact turns out to be a problem, and two solutions follow. The gases fix their order: ==“too
    costly to throw away” refers to the method used with hydrogen==, so the reader must already have
    seen the cheap gas being let out.

- id: q_para_jumbles_0060
  difficulty: easy
  skill: process_steps
  sentences:
    - >-
      The metalworkers of Bidar begin by casting a vase in a dull grey alloy and cutting a pattern
      into its surface.
    - >-
      Fine silver wire is hammered into ==the grooves==, though at this stage it can hardly be told
      from its background.
    - >-
      ==To bring out the design==, they coat the whole piece with a hot paste made from the soil of
      the town’s old fort.
    - >-
      ==The mixture== turns the alloy a deep black and leaves the silver as bright as before.
  links:
    - >-
      “The grooves” are made by cutting the pattern into the vase.
    - >-
      The design needs bringing out because the silver can hardly be told from its background.
    - >-
      “The mixture” is the paste made from the fort’s soil.
  explanation: >-
    “Begin” marks the first step. The cut pattern provides grooves for the wire, and the wire is
    then ==almost invisible, which gives the paste its purpose==. The effect of the paste, black
    metal against bright silver, is the finished result.

- id: q_para_jumbles_0061
  difficulty: medium
  skill: contrast_and_concession
  sentences:
    - >-
      Every new medium has been hailed as the one that would finally bring the university to the
      poor.
    - >-
      ==The first to carry this hope== was the postal service, and hundreds of thousands signed up
      for lessons by mail.
    - >-
      ==Most of them== had stopped sending in their exercises within a few months.
    - >-
      The material had been sound enough; ==what they lacked== was anyone who would notice if they
      gave up.
    - >-
      Makers of online courses have lately ==made the same discovery==, at much greater expense.
  links:
    - >-
      “This hope” is that a new medium will bring the university to the poor.
    - >-
      “Most of them” are the people who signed up for lessons by mail.
    - >-
      The lack of anyone to notice explains why the postal students stopped.
    - >-
      “The same discovery” is that good material is not enough without someone watching.
  explanation: >-
    A general pattern is illustrated by its earliest case: enthusiasm, dropping out, and the reason.
    The online courses could seem to follow the dropping out, but ==the diagnosis belongs with the
    postal students==, whom “they” refers to, and it is the “discovery” that has now been repeated.

- id: q_para_jumbles_0062
  difficulty: hard
  skill: claim_and_example
  sentences:
    - >-
      Passengers at a station with six ticket windows will usually choose six short queues over one
      long one that feeds them all.
    - >-
      Their eyes ==mislead them==, for the same clerks are serving the same crowd at much the same
      rate.
    - >-
      ==What does differ== is who pays when a man at the front cannot find his wallet.
    - >-
      In the arrangement that people prefer, ==the whole delay falls== on the few who happened to
      stand behind him.
    - >-
      ==The other== spreads it so thinly that nobody notices, and so works as a kind of insurance.
  links:
    - >-
      The passengers’ preference for short queues is the mistake into which their eyes lead them.
    - >-
      “What does differ” follows the point that the rate of service is much the same.
    - >-
      “The whole delay” is the one caused by the man who cannot find his wallet.
    - >-
      “The other” is the single long queue, contrasted with the arrangement that people prefer.
  explanation: >-
    The writer first shows what the two systems share and then ==what does differ==, the emphatic
    “does” answering “the same”. The lost wallet sets up a test, which is applied to each system in
    turn. “The other” can only be the second of that pair.

- id: q_para_jumbles_0063
  difficulty: easy
  skill: problem_and_solution
  sentences:
    - >-
      Rain falling on a steep field runs off too fast to soak in, and it takes the soil along with
      it.
    - >-
      Hill farmers ==deal with both losses== by cutting the slope into a staircase of level strips.
    - >-
      ==Each step== has a low wall at its edge, which holds the water until it has sunk in or
      dropped its mud.
    - >-
      ==These walls== need mending after every monsoon, which is why a hillside crumbles so quickly
      once its young people leave.
  links:
    - >-
      “Both losses” are the water that runs off and the soil that goes with it.
    - >-
      “Each step” belongs to the staircase into which the slope has been cut.
    - >-
      “These walls” are the low walls at the edge of the steps.
  explanation: >-
    The problem has two parts, which “both losses” gathers up. The solution is then described in
    ==closer and closer detail==: the staircase, a single step with its wall, and finally the upkeep
    of those walls.

- id: q_para_jumbles_0064
  difficulty: medium
  skill: cause_and_effect
  sentences:
    - >-
      The river that surrounds Majuli tears land from one shore each monsoon and lays fresh silt
      somewhere else.
    - >-
      Islanders used to ==follow the ground==, taking their bamboo houses apart and putting them up
      again where it had reappeared.
    - >-
      A family that has ==sunk its savings in brick== can no longer do so, and naturally asks for an
      embankment.
    - >-
      ==Such a barrier== may save one village, but it can throw the current all the harder against
      the next.
  links:
    - >-
      Following the ground is the islanders’ answer to a river that removes land in one place and
      lays it down in another.
    - >-
      What the family with a brick house can no longer do is take its home apart and move.
    - >-
      “Such a barrier” is the embankment for which the family asks.
  explanation: >-
    The river’s behaviour comes first, followed by two ways of living with it. ==“Used to” and “no
    longer”== put the movable bamboo house before the fixed brick one. Brick creates the demand for
    an embankment, whose side effect ends the paragraph.

- id: q_para_jumbles_0065
  difficulty: hard
  skill: argument_structure
  sentences:
    - >-
      Words are so cheap that it is puzzling how an apology can repair anything.
    - >-
      ==The puzzle eases== when we notice how much people will endure to avoid making one.
    - >-
      Admitting fault means ==stepping down a rung== in front of the person we have wronged, and it
      hurts.
    - >-
      ==That discomfort is the payment==, and the injured party is watching closely to see it made.
    - >-
      Hence the failure of the polished corporate statement, which has been drafted precisely so
      that ==nobody need feel anything==.
  links:
    - >-
      “The puzzle” is how something as cheap as an apology can repair anything.
    - >-
      The pain of stepping down explains why people endure so much to avoid apologising.
    - >-
      “That discomfort” is the hurt of admitting fault.
    - >-
      A painless statement fails because discomfort is the payment that the injured party wants to
      see.
  explanation: >-
    The sentence on admitting fault could open a paragraph, but then words could hardly be called
    cheap. The puzzle comes first, then a clue, then ==the hidden cost that explains the clue==.
    Once that cost has been identified as the payment, “Hence” applies the idea to an apology that
    costs nothing.

- id: q_para_jumbles_0066
  difficulty: medium
  skill: cause_and_effect
  sentences:
    - >-
      The silver mountain of Potosi should have made Spain the most prosperous country of its age.
    - >-
      As the metal poured in, ==however==, prices rose faster there than anywhere else on the
      continent.
    - >-
      Its weavers and shipbuilders, ==now the dearest to be found==, lost their customers to foreign
      workshops.
    - >-
      The treasure thus passed straight through the kingdom and ended up ==financing the industries
      of its rivals==.
  links:
    - >-
      “However” turns from what the silver should have done to what it did.
    - >-
      Spanish craftsmen become the dearest because prices have risen fastest in their country.
    - >-
      The treasure finances rival industries because customers have gone to foreign workshops.
  explanation: >-
    “Should have” promises a disappointment, which “however” delivers. From there it is a chain of
    causes: ==higher prices, lost customers, money flowing abroad==. “Thus” marks the last link, and
    the foreign workshops explain how the treasure reached Spain’s rivals.

- id: q_para_jumbles_0067
  difficulty: easy
  skill: cause_and_effect
  sentences:
    - >-
      About once every forty-eight years, the bamboo forests of Mizoram flower all together and
      cover the ground with seed.
    - >-
      ==This sudden feast== allows the local rats to breed at many times their usual rate.
    - >-
      When ==it has been eaten==, millions of hungry animals leave the forest in search of something
      else.
    - >-
      ==What they find== is the rice crop, which is why the flowering has long been dreaded as a
      sign of famine.
  links:
    - >-
      “This sudden feast” is the bamboo seed covering the ground.
    - >-
      The millions of hungry animals are the rats that bred while the feast lasted.
    - >-
      “What they find” completes the animals’ search for something else to eat.
  explanation: >-
    The paragraph is a chain in which each effect becomes the next cause: seed, more rats, hunger,
    ruined rice. The last sentence returns to the flowering, but ==“What they find” needs the
    search== that begins when the seed runs out.

- id: q_para_jumbles_0068
  difficulty: hard
  skill: claim_and_example
  sentences:
    - >-
      Coach Behera has noticed that her archers usually shoot worse after she praises them and
      better after she shouts.
    - >-
      She has ==drawn the natural lesson==, and her practice sessions are now very loud.
    - >-
      But she ==speaks up only== when a round has been unusually good or unusually bad.
    - >-
      An exceptional score is ==partly luck==, and the next will tend to be more ordinary whatever
      anyone says.
    - >-
      She would have ==seen the same pattern== had she spent the season in silence, though it would
      have been less flattering to her.
  links:
    - >-
      “The natural lesson” is that shouting works, drawn from what the coach has noticed.
    - >-
      “But” begins the case against her lesson by pointing out when she chooses to speak.
    - >-
      “An exceptional score” rewords the unusually good or bad round and explains what follows one.
    - >-
      Silence would give the same pattern because scores return to normal whatever anyone says.
  explanation: >-
    An observation leads to a conclusion, which the writer then takes apart. The objection needs two
    premises: she reacts only to extremes, and ==extremes fade by themselves==. The one with “But”
    makes the turn, so it comes first. The season of silence is what follows from both.

- id: q_para_jumbles_0069
  difficulty: medium
  skill: question_and_answer
  sentences:
    - >-
      A desert ant that has wandered far over featureless sand can run straight back to its nest and
      stop at the right spot.
    - >-
      The sun gives it the direction, but ==how does it know the distance==?
    - >-
      Suspecting that ==it counts its steps==, researchers caught some ants at a feeder and glued
      tiny stilts to their legs.
    - >-
      ==The lengthened insects== set off confidently for home and marched well past it.
    - >-
      They had ==taken the right number of strides==, just as predicted, but each stride was too
      long.
  links:
    - >-
      The question about distance arises from the ant’s ability to stop at the right spot.
    - >-
      Counting steps is the researchers’ suggested answer to how the ant knows the distance.
    - >-
      “The lengthened insects” are the ants that have been given stilts.
    - >-
      The overlong strides explain why the ants marched past their home.
  explanation: >-
    This is the standard shape of an experiment: observation, question, hypothesis and test, result,
    interpretation. The two closing sentences both describe the ants on stilts, but ==“had taken”
    looks back to explain the overshoot==, so the overshoot is reported first.

- id: q_para_jumbles_0070
  difficulty: easy
  skill: problem_and_solution
  sentences:
    - >-
      Some Victorian shipowners loaded their vessels until the decks were barely above water,
      knowing that insurance would cover any loss.
    - >-
      Sailors who refused to board ==these “coffin ships”== could be sent to prison for breaking
      their contracts.
    - >-
      Anger at ==such treatment== eventually forced Parliament to require a line on every hull,
      showing how deep it might safely lie.
    - >-
      Anyone on the quay could now spot an overloaded ship, simply because ==the mark had
      disappeared==.
  links:
    - >-
      “These coffin ships” are the dangerously loaded vessels.
    - >-
      “Such treatment” is the imprisonment of sailors who refused to board.
    - >-
      “The mark” is the line that Parliament required on every hull.
  explanation: >-
    The abuse is described first, and then the position of the sailors caught up in it. ==“Such
    treatment” points to their imprisonment==, which provokes the law. The last sentence shows the
    law at work, with “the mark” standing for the painted line.

- id: q_para_jumbles_0071
  difficulty: hard
  skill: argument_structure
  sentences:
    - >-
      It seems outrageous that a just claim should fail merely because it was brought a few years
      too late.
    - >-
      ==The sense of outrage== assumes that we know the claim to be just, which is exactly what a
      trial has to establish.
    - >-
      With every passing year, ==that becomes harder to do==, as witnesses die and receipts are
      thrown away.
    - >-
      ==The decay== does not even strike both sides alike, since the person who means to sue keeps
      his papers and his unsuspecting opponent does not.
    - >-
      A deadline sacrifices a few honest latecomers to protect everyone else from ==so uneven a
      contest==.
  links:
    - >-
      “The sense of outrage” takes up the opening reaction and exposes what it assumes.
    - >-
      What becomes harder each year is establishing at a trial whether the claim is just.
    - >-
      “The decay” is the loss of witnesses and receipts over time.
    - >-
      The contest is uneven because one side has kept its papers and the other has not.
  explanation: >-
    The writer voices an objection to time limits and answers it in stages: a claim must be proved,
    proof decays, and ==the decay favours the claimant==. “Not even” shows that the unfairness is a
    further point. The sentence on deadlines returns to the opening topic, but “so uneven a contest”
    fixes it last.

- id: q_para_jumbles_0072
  difficulty: easy
  skill: reference_words
  sentences:
    - >-
      An unglazed clay pot is full of pores, through which a little water is always seeping to the
      outside.
    - >-
      As ==this moisture== evaporates, it draws heat from the pot and cools whatever remains within.
    - >-
      ==The effect== is strongest in dry air, which takes up vapour quickly, and weakest in air that
      is already damp.
    - >-
      ==That is why== the same pot that chills your drink in Bundi will disappoint you on the coast.
  links:
    - >-
      “This moisture” is the water that has seeped to the outside of the pot.
    - >-
      “The effect” is the cooling produced by evaporation.
    - >-
      The pot’s failure on the coast follows from the weakness of the effect in damp air.
  explanation: >-
    Seepage leads to evaporation, and evaporation to cooling. “That is why” could introduce many
    results, but this one compares two places, so it ==needs the contrast between dry and damp air==
    immediately before it.

- id: q_para_jumbles_0073
  difficulty: medium
  skill: problem_and_solution
  sentences:
    - >-
      Cholera kills by draining the body of water and salt faster than they can be replaced.
    - >-
      ==Simply drinking them== does little good, because the diseased gut lets both pass straight
      through.
    - >-
      ==One route inward== stays open, however: salt is still absorbed if it arrives together with
      glucose, and water follows it.
    - >-
      A spoonful of sugar ==added to the useless drink== thus turns it into a medicine that has
      saved millions.
  links:
    - >-
      “Them” refers to the water and salt that cholera drains away.
    - >-
      The one open route is an exception to the gut’s failure to absorb water and salt.
    - >-
      Sugar makes the drink work because glucose carries salt and water into the body.
  explanation: >-
    The problem is followed by an obvious remedy that fails. “However” introduces ==the exception
    that makes a cure possible==, and “thus” applies it. “The useless drink” looks back to the
    failed remedy, but the sugar makes sense only after glucose has been mentioned.

- id: q_para_jumbles_0074
  difficulty: hard
  skill: cause_and_effect
  sentences:
    - >-
      Someone selling a used car knows whether it is sound, and the person looking it over does not.
    - >-
      A prudent buyer will offer ==no more than an average vehicle is worth==.
    - >-
      ==That is an insult== to the owners of the best ones, who decide to keep them after all.
    - >-
      The quality of ==what remains on sale== falls, offers are lowered to match, and another layer
      of owners withdraws.
    - >-
      A market can ==unravel completely in this way== although nobody in it has told a lie.
  links:
    - >-
      The buyer offers only an average price because he cannot tell whether the car is sound.
    - >-
      The insult to owners of the best cars is being offered an average price.
    - >-
      What remains on sale is worse because the best cars have been withdrawn.
    - >-
      “In this way” refers to the repeated round of lower offers and further withdrawals.
  explanation: >-
    Start from the difference in knowledge and ask what each side does next. The buyer protects
    himself, good sellers leave, and ==the same cycle repeats at a lower level==. “Another layer”
    requires a first withdrawal, and complete unravelling can be claimed only after the cycle has
    been shown to repeat.
