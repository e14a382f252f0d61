- id: q_para_jumbles_0129
  difficulty: easy
  skill: problem_and_solution
  sentences:
    - >-
      At the first chess tournaments a player could think for as long as he liked, and some took
      hours over one move.
    - >-
      ==Such marathons== were not always innocent, since an exhausted opponent is more likely to
      blunder.
    - >-
      Organisers ==put a stop to the abuse== with a pair of linked clocks, one for each side of the
      board.
    - >-
      Pressing a lever ==halts your own and starts your rival’s==, so that the only time you can
      waste belongs to you.
  links:
    - >-
      “Such marathons” are the hours spent over a single move.
    - >-
      “The abuse” is thinking slowly on purpose in order to exhaust an opponent.
    - >-
      “Your own” and “your rival’s” are the two linked clocks.
  explanation: >-
    A freedom is described, then the way it was misused, then the remedy. The clocks cannot follow
    the opener directly, because slow play ==becomes an “abuse” only when its motive is revealed==.
    The last sentence explains how the pair of clocks works.

- id: q_para_jumbles_0130
  difficulty: hard
  skill: argument_structure
  sentences:
    - >-
      Interviewers learn a great deal about the candidates whom they hire and nothing about those
      whom they turn away.
    - >-
      ==Of their two possible mistakes==, therefore, only one ever comes back to embarrass them.
    - >-
      Ms Shenoy will be ==reminded daily of the fool she appointed==, while the genius she rejected
      flourishes unseen in another city.
    - >-
      ==Each reminder== makes her a little more cautious, and nothing ever pushes her the other way.
    - >-
      After twenty years of ==this one-sided schooling== she hires only the safest people, and calls
      it experience.
  links:
    - >-
      Only one kind of mistake comes to light because interviewers never hear of the people whom
      they reject.
    - >-
      The fool appointed and the genius rejected are the two possible mistakes, shown in one
      person’s career.
    - >-
      “Each reminder” is the daily sight of the bad appointment.
    - >-
      “This one-sided schooling” is being pushed always towards caution and never away from it.
  explanation: >-
    A general fact and its consequence come first, and Ms Shenoy then illustrates them. Her story
    runs from what she sees, to how it changes her, to where she ends up. ==The schooling is
    “one-sided” because nothing pushes her the other way==, which fixes the last pair.

- id: q_para_jumbles_0131
  difficulty: medium
  skill: cause_and_effect
  sentences:
    - >-
      A bank lends most of its deposits for years at a time, while promising to return any of them
      on demand.
    - >-
      ==The arrangement is safe== as long as only a few customers want their money on the same day.
    - >-
      But a depositor who ==hears that the others are coming== would be foolish not to get there
      first.
    - >-
      She ==need not believe== that anything is wrong with the bank, only that her neighbours
      believe it.
    - >-
      ==Between them==, these perfectly sensible people can make a false rumour true by lunchtime.
  links:
    - >-
      “The arrangement” is lending for years while promising repayment on demand.
    - >-
      “But” introduces the case in which more than a few customers come at once.
    - >-
      “She” is the depositor who hurries to get there first.
    - >-
      “These perfectly sensible people” are the depositor and her neighbours, each reacting to the
      rest.
  explanation: >-
    The writer describes a system, states the condition on which it is safe and then breaks that
    condition. One depositor’s reasoning is given in two sentences, “a depositor” before “She”.
    ==The move from one person to the whole crowd== comes last and produces the collapse.

- id: q_para_jumbles_0132
  difficulty: easy
  skill: cause_and_effect
  sentences:
    - >-
      On a sunny morning, the land beside the sea warms up much faster than the water does.
    - >-
      The air above ==the heated ground== rises, and cooler air flows in from offshore to take its
      place.
    - >-
      After dark the land loses its warmth just as quickly, and ==the flow is reversed==.
    - >-
      Fishermen with sailing boats made use of ==both winds==, going out before dawn and coming home
      in the afternoon.
  links:
    - >-
      “The heated ground” is the land that has warmed faster than the sea.
    - >-
      The flow can be reversed only after the daytime flow from the sea has been described.
    - >-
      “Both winds” are the daytime breeze from the sea and the night breeze from the land.
  explanation: >-
    The paragraph follows the clock from morning to night. Uneven heating causes one wind, and
    cooling reverses it. The fishermen come last, because ==“both winds” requires two winds== to
    have been explained, one to carry them out and one to bring them home.

- id: q_para_jumbles_0133
  difficulty: hard
  skill: contrast_and_concession
  sentences:
    - >-
      Pupils meeting a great book for the first time often complain that it is full of clichés.
    - >-
      A wise teacher will ==agree, and ask them== how they suppose such things come into the world.
    - >-
      A phrase ==wears out only by being copied==, and it is copied only if it once struck everybody
      as wonderfully fresh.
    - >-
      The author on the syllabus is ==paying for that triumph==, having had the bad luck to reach
      the class later than his imitators.
  links:
    - >-
      The teacher agrees with the pupils’ complaint, and “such things” are the clichés.
    - >-
      Wearing out through copying answers the teacher’s question about where clichés come from.
    - >-
      “That triumph” is having once struck everybody as fresh enough to copy.
  explanation: >-
    The sentence on how phrases wear out looks like an opener, but it ==answers the teacher’s
    question==, which is itself a response to the pupils’ complaint. The last sentence applies the
    answer to their book: “that triumph” is the original freshness, and “the class” needs the pupils
    to have been introduced.

- id: q_para_jumbles_0134
  difficulty: medium
  skill: time_sequence
  sentences:
    - >-
      A forester in Assam, Nilotpal, spent three seasons putting up signs that warned villagers to
      keep out of the reserve.
    - >-
      It was only when ==one of them came back to him as a tea tray== that he asked how many people
      there could read.
    - >-
      ==The answer== sent him to the weekly market with a drummer and a troupe of actors.
    - >-
      ==Their play== about a woodcutter and a flood achieved more in an afternoon than all his paint
      had done.
  links:
    - >-
      The thing that came back as a tea tray is one of the warning signs.
    - >-
      “The answer” is the reply to his question about how many villagers could read.
    - >-
      “Their play” is performed by the actors whom he took to the market.
  explanation: >-
    A failed method leads to a question, and the answer leads to a better method. We are never told
    the answer, but ==turning to actors shows that few people could read==. “All his paint” at the
    end looks back to the signs of the opening.

- id: q_para_jumbles_0135
  difficulty: easy
  skill: reference_words
  sentences:
    - >-
      Touch the feathery leaves of a mimosa plant, and they fold up within a second or two.
    - >-
      ==The movement== needs no muscles, only a sudden loss of water from the cells at the base of
      each leaflet.
    - >-
      ==Pumping it back== takes many minutes, during which the plant catches much less sunlight.
    - >-
      ==That price== is presumably worth paying if a grazing animal sees only bare twigs and moves
      on.
  links:
    - >-
      “The movement” is the folding of the leaves.
    - >-
      What has to be pumped back is the water lost from the cells.
    - >-
      “That price” is the sunlight lost while the leaves recover.
  explanation: >-
    The paragraph tells us what happens, how it happens, what it costs and why the cost is worth
    bearing. “Pumping it back” needs the lost water, and ==“That price” needs a cost==, which only
    the lost sunlight provides.

- id: q_para_jumbles_0136
  difficulty: hard
  skill: contrast_and_concession
  sentences:
    - >-
      A patent is usually resented as a device for keeping an idea from the public.
    - >-
      The inventor, however, ==could do that perfectly well without one==, simply by holding his
      tongue.
    - >-
      Craftsmen ==did so for centuries==, and a number of fine glazes and alloys went with them to
      the grave.
    - >-
      It was to prevent ==such losses== that the state began offering twenty years or so of
      protection in return for a full written account.
    - >-
      Anyone can ==read the result== for nothing, including the competitor who is already planning
      to improve on it.
  links:
    - >-
      “Do that” means keeping an idea from the public, and “one” is a patent.
    - >-
      What craftsmen did for centuries is hold their tongues.
    - >-
      “Such losses” are the techniques that died with their makers.
    - >-
      “The result” is the full written account that the inventor must supply.
  explanation: >-
    The opener gives a common view, and the rest turns it upside down. Secrecy needs no patent,
    secrecy loses knowledge, and ==the patent is the price paid to end secrecy==. The free reading
    of the account comes last and directly contradicts the opening complaint.

- id: q_para_jumbles_0137
  difficulty: medium
  skill: contrast_and_concession
  sentences:
    - >-
      Saffron is costly because each flower yields only three threads, and all of them must be
      picked by hand.
    - >-
      One might expect breeders to have ==produced a more generous plant== by now, as they have with
      almost every other crop.
    - >-
      ==Their craft, though==, consists of crossing different parents and choosing among the
      seedlings.
    - >-
      This particular crocus ==sets no seed==, and every field of it is a copy of the same ancient
      individual.
  links:
    - >-
      A “more generous plant” would be one that yields more than three threads.
    - >-
      “Their craft” is that of the breeders, and “though” begins to explain why they have not
      succeeded.
    - >-
      The lack of seed matters because breeding depends on choosing among seedlings.
  explanation: >-
    A fact raises an expectation, and two sentences explain why it has not been met. They work like
    premises: ==breeding needs seedlings, and saffron has none==. The one beginning “Their craft”
    must stay next to the breeders, which leaves the seedless crocus to finish the argument.

- id: q_para_jumbles_0138
  difficulty: easy
  skill: process_steps
  sentences:
    - >-
      A hermit crab that finds an empty shell too big for it will often sit down beside it and wait.
    - >-
      ==Others arrive==, inspect the prize and arrange themselves in a line, from largest to
      smallest.
    - >-
      At last one turns up that ==is the right size==, and it moves in, leaving its old home vacant.
    - >-
      ==The next in the queue== takes that, and so on down the row, until everyone has been rehoused
      in a few seconds.
  links:
    - >-
      “Others” are further crabs, who join the first one beside the empty shell.
    - >-
      “At last” marks the end of the wait, after the line of unsuitable crabs has formed.
    - >-
      What the next crab takes is the old home that has just been left vacant.
  explanation: >-
    One crab waits, more gather, and the right one finally comes. ==The line must form before
    anything can pass down it==, and “At last” shows that the well-fitting crab is the last to
    arrive. Its vacant shell starts the chain of moves.

- id: q_para_jumbles_0139
  difficulty: hard
  skill: cause_and_effect
  sentences:
    - >-
      Some forecasts are spoilt by being believed, and the better the forecaster’s reputation, the
      greater the risk.
    - >-
      Let a trusted radio station announce, ==for example==, that the coast road will be jammed on
      Sunday, and everyone will take the inland one.
    - >-
      The few who ==missed the bulletin== will sail along the shore and report that the station does
      not know its business.
    - >-
      If ==enough people listen to them==, the next warning will be ignored.
    - >-
      ==It will then prove perfectly accurate==, and the whole cycle can begin again.
  links:
    - >-
      The traffic announcement is an example of a forecast that is spoilt by being believed.
    - >-
      Those who missed the bulletin find the coast road empty because everyone else has gone inland.
    - >-
      “Them” refers to the drivers who report that the station was wrong.
    - >-
      The warning that proves accurate is the one that has been ignored.
  explanation: >-
    The general claim opens, and the example goes round in a circle. Trust makes the forecast false,
    the false forecast destroys trust, and ==distrust makes the next forecast true==. Since each
    stage reverses the one before, check every step by asking who is on the coast road.

- id: q_para_jumbles_0140
  difficulty: easy
  skill: problem_and_solution
  sentences:
    - >-
      Heat can escape from a hot drink by passing through the solid or the air that surrounds it.
    - >-
      A vacuum flask ==blocks both routes== by holding the liquid inside two walls with nothing at
      all between them.
    - >-
      ==That leaves only radiation==, which can cross empty space, as sunshine does.
    - >-
      ==To deal with this last leak==, the walls are given a mirror coating that reflects the warmth
      back in.
  links:
    - >-
      “Both routes” are escape through a solid and escape through the air.
    - >-
      Radiation is what is left once the vacuum has blocked the other routes.
    - >-
      “This last leak” is the heat lost by radiation.
  explanation: >-
    Two problems are each followed by a solution. The vacuum deals with the first pair of routes,
    and ==“That leaves only” introduces what the vacuum cannot stop==. The mirror coating answers
    this remaining problem and completes the design.

- id: q_para_jumbles_0141
  difficulty: medium
  skill: argument_structure
  sentences:
    - >-
      Every night for six years, the office’s computer reported that its files had been safely
      copied to tape.
    - >-
      ==Nobody had any reason to doubt it== until the morning when the main disk failed.
    - >-
      The tapes were ==fetched from the safe==, and proved to contain six years of nothing.
    - >-
      The firm had been ==testing whether it could make a backup==, when the only thing that
      mattered was whether it could restore one.
  links:
    - >-
      The thing that nobody doubted is the computer’s nightly report.
    - >-
      The tapes are fetched because the main disk has failed.
    - >-
      The firm’s mistake can be diagnosed only after the tapes have proved empty.
  explanation: >-
    Routine is followed by crisis, discovery and diagnosis. The sentence about what the firm “had
    been testing” describes the earlier years, but ==it looks back with knowledge of the failure==,
    so it belongs after the empty tapes and not beside the nightly reports.

- id: q_para_jumbles_0142
  difficulty: hard
  skill: argument_structure
  sentences:
    - >-
      Travellers who go in search of an unspoilt village are seldom honest with themselves about
      what would count as spoiling it.
    - >-
      ==The list turns out to include== piped water, concrete roofs and most of the other things
      that its inhabitants have been saving for.
    - >-
      ==A shrewd headman== will therefore keep such comforts round the back, and thatch whatever
      faces the road.
    - >-
      His guests, ==should they stray behind the scenery==, complain that the place is a fake.
    - >-
      Yet ==the deception== is the one thing there that was made entirely to their own
      specification.
  links:
    - >-
      “The list” is the list of things that would count as spoiling a village.
    - >-
      “Such comforts” are the piped water and concrete roofs that visitors do not wish to see.
    - >-
      “His guests” are the headman’s, and “the scenery” is his thatched front.
    - >-
      “Yet” answers the guests’ complaint by pointing out that they asked for the fake.
  explanation: >-
    The visitors’ unspoken wishes are listed, the village responds, and the visitors object to the
    response. “The deception” could name the thatched front straight away, but ==“Yet” needs the
    complaint to push against==, and “their own specification” needs the guests.

- id: q_para_jumbles_0143
  difficulty: medium
  skill: question_and_answer
  sentences:
    - >-
      Each of your eyes has a patch, where the nerve leaves it, that can see nothing at all.
    - >-
      ==Why, then, have you never noticed== two holes in your picture of the world?
    - >-
      ==Part of the answer== is that the gaps fall in different places, so that one eye covers for
      the other.
    - >-
      ==But even with one shut== you see no blank, because the brain paints over the spot with
      whatever surrounds it.
  links:
    - >-
      The “two holes” are the blind patches, one in each eye.
    - >-
      “Part of the answer” begins the reply to why the holes go unnoticed.
    - >-
      “Even with one shut” removes the help of the other eye and calls for the rest of the answer.
  explanation: >-
    The question does not open here, because its “two holes” rely on the fact about the blind
    patches. The reply comes in two instalments, and ==“Part of the answer” warns that a second is
    coming==. “But even” introduces the case that the first part cannot explain.

- id: q_para_jumbles_0144
  difficulty: easy
  skill: time_sequence
  sentences:
    - >-
      Driving home one foggy night, a road mender named Percy Shaw is said to have seen two points
      of light ahead.
    - >-
      ==They were the eyes of a cat== on a fence, and they warned him that he was about to leave the
      road.
    - >-
      ==The escape== set him thinking, and he designed a pair of glass beads that would reflect
      headlamps in the same way.
    - >-
      He ==mounted these in a rubber pad==, which sinks under each passing wheel and wipes them
      clean.
  links:
    - >-
      “They” are the two points of light that Shaw saw.
    - >-
      “The escape” is his being warned in time by the cat’s eyes.
    - >-
      “These” are the glass beads that he designed.
  explanation: >-
    An incident leads to an idea, and the idea is then refined. The points of light are seen before
    they are identified. ==“In the same way” links the beads to the cat’s eyes==, and the beads must
    exist before they can be mounted in rubber.

- id: q_para_jumbles_0145
  difficulty: hard
  skill: contrast_and_concession
  sentences:
    - >-
      Rereading a chapter feels like learning, since each sentence goes down more easily than it did
      before.
    - >-
      Shutting the book and trying to recall it ==feels, by comparison, like failure==.
    - >-
      Tested a week later, students who ==chose the discouraging method== usually remember
      considerably more.
    - >-
      ==The ease that reassured the rest== belonged to the page in front of them, and they were not
      allowed to bring it along.
  links:
    - >-
      “By comparison” sets the effort of recalling against the ease of rereading.
    - >-
      “The discouraging method” is recalling with the book shut, which feels like failure.
    - >-
      “The rest” are the students who reread, and their poorer result is now explained.
  explanation: >-
    Two methods are compared by how they feel and then by how they work. The sentence on ease shares
    its subject with the opener, but ==“the rest” needs one group of students to have been picked
    out==, and “bring it along” refers to the test, so it closes.

- id: q_para_jumbles_0146
  difficulty: medium
  skill: cause_and_effect
  sentences:
    - >-
      When helium escapes from a party balloon, it does not merely drift off to some other part of
      the planet.
    - >-
      ==The atoms are so light== that they eventually leave the atmosphere altogether.
    - >-
      ==Replacements== are made only by the decay of certain rocks, over hundreds of millions of
      years.
    - >-
      Hospitals, which need the gas to cool their scanners, wince to see ==something so slowly made
      and so finally lost== sold at the fairground.
  links:
    - >-
      Leaving the atmosphere is what helium does instead of merely drifting elsewhere.
    - >-
      “Replacements” are needed for the atoms that have left the atmosphere.
    - >-
      “So slowly made” refers to the decay of rocks over millions of years.
  explanation: >-
    The opener says what does not happen, and the next sentence says what does. Loss raises the
    matter of replacement. The hospitals’ reaction ==gathers up both points, slow making and final
    loss==, so it can come only after the two have been established.

- id: q_para_jumbles_0147
  difficulty: easy
  skill: process_steps
  sentences:
    - >-
      An oyster that cannot get rid of an irritating object will sometimes wrap it in layer upon
      layer of shining shell.
    - >-
      In the wild ==this happens so seldom== that divers once opened hundreds to find a single
      pearl.
    - >-
      Farmers now ==remove the element of luck== by slipping a small bead and a scrap of tissue into
      each animal.
    - >-
      They ==hang their patients back in the sea== and return a couple of years later for the
      harvest.
  links:
    - >-
      “This” is the oyster’s wrapping of an irritant, which is rare in nature.
    - >-
      “The element of luck” is the slim chance of finding a pearl in a wild oyster.
    - >-
      “Their patients” are the oysters on which the farmers have just operated.
  explanation: >-
    The natural process comes first, and then its rarity. ==“Once” and “now”== put the divers before
    the farmers, whose method removes the luck that the divers needed. The oysters are called
    “patients” because of the small operation just described.

- id: q_para_jumbles_0148
  difficulty: hard
  skill: argument_structure
  sentences:
    - >-
      A rule that has outlived its purpose looks exactly like one whose purpose has merely been
      forgotten.
    - >-
      The new manager at a Murshidabad silk mill ==could not tell which she had== in the ban on
      opening the north windows.
    - >-
      ==Nobody could give her a reason== for it, and she took that as proof that there was none.
    - >-
      It had in fact ==worked so well== that no one still employed there had ever seen what dry air
      does to the thread.
    - >-
      They ==all saw it== on the first afternoon of the new ventilation policy.
  links:
    - >-
      “Which she had” refers to the two kinds of rule, the obsolete and the merely unexplained.
    - >-
      She asks for a reason because she cannot tell whether the ban still has a purpose.
    - >-
      “In fact” corrects her conclusion and explains why nobody knew the reason.
    - >-
      What they all saw is the effect of dry air on the thread.
  explanation: >-
    The general claim has to open, since “which” refers to its two kinds of rule. The manager’s
    doubt leads to an inquiry and a wrong conclusion. ==“In fact” corrects that conclusion==, and
    “had ever seen” sets up the final “They all saw it”.

- id: q_para_jumbles_0149
  difficulty: medium
  skill: time_sequence
  sentences:
    - >-
      The dancer Ibemhal injured her knee at thirty-four and was told that she would never perform
      again.
    - >-
      She ==took pupils only to pay the rent==, and found that she could not explain a single thing
      that she used to do.
    - >-
      ==Being unable to show them either==, she was forced to take each movement apart and find
      words for it.
    - >-
      ==The notebooks that resulted== are now used in a dozen schools, by people who never saw her
      on stage.
  links:
    - >-
      She takes pupils because her injury has ended her performing career.
    - >-
      “Either” adds her inability to demonstrate to her inability to explain.
    - >-
      The notebooks result from her finding words for each movement.
  explanation: >-
    An injury leads to teaching, and teaching to a difficulty. The knee explains why she cannot
    demonstrate, but that sentence does not come next to the injury: ==“them” needs the pupils and
    “either” needs a first inability==. The notebooks are the outcome.

- id: q_para_jumbles_0150
  difficulty: easy
  skill: reference_words
  sentences:
    - >-
      A tea merchant, the story goes, once sent samples to his customers in little pouches of silk.
    - >-
      He meant them to ==empty out the leaves==, but many simply dropped the whole thing into the
      pot.
    - >-
      When ==their full orders arrived loose==, as usual, they wrote to complain that the bags were
      missing.
    - >-
      He was sensible enough not to ==point out their mistake==, and began making what they asked
      for.
  links:
    - >-
      “Them” refers to the customers, who misunderstand the purpose of the pouches.
    - >-
      The customers miss the bags because they had been brewing tea in them.
    - >-
      “What they asked for” is the bags whose absence they had complained about.
  explanation: >-
    Samples come before full orders. The customers’ mistake is made early, but the merchant’s
    decision not to mention it comes last, because ==“what they asked for” needs their letters of
    complaint==, which are also how he learns of the mistake.

- id: q_para_jumbles_0151
  difficulty: hard
  skill: claim_and_example
  sentences:
    - >-
      We judge how common a thing is by how easily examples of it come to mind.
    - >-
      For people who ==knew only what happened in their own village==, this was a fairly reliable
      method.
    - >-
      The news, however, ==collects from the whole world==, and selects each item precisely for
      being unusual.
    - >-
      Its most faithful followers are thus ==best supplied with examples of whatever happens
      least==.
    - >-
      They ==drive to the coast to avoid flying==, along a road whose daily toll is too ordinary to
      report.
  links:
    - >-
      “This” method is judging frequency by the examples that come to mind.
    - >-
      The news, drawn from the whole world, is contrasted with knowledge of a single village.
    - >-
      Followers of the news know most about rare events because items are chosen for being unusual.
    - >-
      “They” are the faithful followers of the news, whose choice of the road shows their distorted
      sense of risk.
  explanation: >-
    A mental habit is described, then the setting in which it worked, and then ==the setting in
    which it misleads==. “Thus” draws the consequence of selecting unusual events. The drive to the
    coast is an example of that consequence, so it follows and does not precede it.

- id: q_para_jumbles_0152
  difficulty: medium
  skill: process_steps
  sentences:
    - >-
      Cut a large hailstone in half, and you will find rings, alternately clear and cloudy, like
      those of an onion.
    - >-
      ==The cloudy ones== formed where the air was so cold that droplets froze on contact, trapping
      tiny bubbles.
    - >-
      ==The others== grew in milder parts of the storm, where the water had time to spread and let
      its air escape.
    - >-
      Having ==matched each layer to a place in this way==, a scientist can retrace the journey that
      the stone made before it fell.
  links:
    - >-
      “The cloudy ones” picks out one of the two kinds of ring.
    - >-
      “The others” are the clear rings, explained by contrast with the cloudy ones.
    - >-
      The rings can reveal a journey only once each kind has been tied to a part of the storm.
  explanation: >-
    The opener names two kinds of ring, and each is explained in turn, with “The others” necessarily
    second. The scientist comes last, because ==each layer can be matched to a place== only when we
    know where both kinds form.

- id: q_para_jumbles_0153
  difficulty: easy
  skill: time_sequence
  sentences:
    - >-
      Charulata’s grandfather announced one year that newspapers had become too dull to be worth
      reading.
    - >-
      A month later he ==gave up the television as well==, on the ground that the picture was not
      what it used to be.
    - >-
      It was ==this second complaint== that made her suspicious, since the set was brand new.
    - >-
      She ==marched him off to an optician==, who had a pair of spectacles ready by the weekend.
    - >-
      He ==put them on==, opened the paper and remarked that journalism seemed to be improving.
  links:
    - >-
      “As well” adds the television to the newspapers that he has already given up.
    - >-
      “This second complaint” is the one about the television picture.
    - >-
      She takes him to the optician because she suspects that the fault is in his eyes.
    - >-
      What he puts on is the new pair of spectacles.
  explanation: >-
    Two complaints lead to a suspicion, an action and a result. ==“As well” and “this second
    complaint”== fix the order of the first three sentences. The last sentence returns to
    newspapers, but it needs the spectacles, so it cannot sit beside the opener.

- id: q_para_jumbles_0154
  difficulty: hard
  skill: argument_structure
  sentences:
    - >-
      A comedian who seems to be making it all up has usually told the same story two hundred times.
    - >-
      ==The repetition== is not for the sake of her memory, which had the words by the third night.
    - >-
      Her difficulty is ==rather== that nobody can tell in advance which of two nearly identical
      phrasings will get the laugh.
    - >-
      So she ==tries both==, in one small club after another, and keeps whichever the room prefers,
      down to the last hesitation.
    - >-
      The theatre audience that finally ==marvels at her quick wit== is applauding the judgement of
      all the audiences before it.
  links:
    - >-
      “The repetition” is the telling of one story two hundred times.
    - >-
      The impossibility of predicting a laugh is the real reason for repeating, offered once memory
      has been ruled out.
    - >-
      “Both” are the two nearly identical phrasings.
    - >-
      Earlier audiences deserve the applause because their reactions chose every phrase.
  explanation: >-
    A surprising fact is given a wrong explanation, which is dismissed, and then the right one.
    “Rather” marks the sentence about predicting a laugh as ==the real reason==, and its two
    phrasings are the “both” that she tries. The final audience comes after all the small clubs.

- id: q_para_jumbles_0155
  difficulty: medium
  skill: reference_words
  sentences:
    - >-
      The cooks at a hostel in Pune could not understand why so much rice was being scraped into the
      bins.
    - >-
      Posters about hunger ==made no difference==, and nor did a lecture from the warden.
    - >-
      Then the old serving spoon broke, and ==the waste fell by a third== in a week.
    - >-
      ==Its replacement==, bought in a hurry, happened to be smaller, and few students cared enough
      to ask for a second helping.
  links:
    - >-
      The posters and the lecture are attempts to stop the waste of rice.
    - >-
      “Then” introduces the accident that succeeded after the deliberate efforts had failed.
    - >-
      “Its replacement” is the new spoon, whose size explains the fall in waste.
  explanation: >-
    A problem is followed by failed remedies and then by an accidental cure. The result is reported
    before its cause, to keep the reader curious: ==“Its replacement” needs the broken spoon==, and
    only then do we learn why the waste fell.
