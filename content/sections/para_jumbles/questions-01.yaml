- id: q_para_jumbles_0001
  difficulty: medium
  skill: problem_and_solution
  sentences:
    - >-
      When a New England merchant began shipping pond ice to the tropics in 1806, everyone told him
      that it would melt.
    - >-
      ==Much of it did==, but his more stubborn difficulty lay with the part that survived.
    - >-
      ==This was being offered== to people who had never tasted a cold drink and saw no reason to
      pay for one.
    - >-
      He therefore ==let them have it free== for a while, reckoning that nobody who had grown used
      to the luxury would give it up.
  links:
    - >-
      “Much of it did” answers the prediction that the ice would melt.
    - >-
      “This” is the ice that survived, and the lack of buyers is the stubborn difficulty just
      announced.
    - >-
      Giving the ice away is the merchant’s answer to people who saw no reason to pay for it.
  explanation: >-
    The paragraph moves from the expected problem to the real one. “Much of it did” can only
    complete “it would melt”. That sentence announces ==a more stubborn difficulty==, which must be
    spelt out, as a lack of willing buyers, before free ice can be offered as the cure.

- id: q_para_jumbles_0002
  difficulty: easy
  skill: problem_and_solution
  sentences:
    - >-
      In 1816 the physician René Laennec needed to listen to the heart of a young woman who had come
      to him for help.
    - >-
      The usual method, pressing an ear to ==the patient’s chest==, struck him as improper in her
      case.
    - >-
      ==Instead==, he rolled some sheets of paper into a tube and listened through that.
    - >-
      The beat came through so clearly that he went on to ==copy the device in wood==, and called it
      a stethoscope.
  links:
    - >-
      “The usual method” is the usual way of listening to a heart, and “her case” needs the young
      woman to have been introduced.
    - >-
      “Instead” sets the paper tube against the method that Laennec has just rejected.
    - >-
      The device copied in wood is the paper tube, which must be made before it can be copied.
  explanation: >-
    Only one sentence gives the doctor’s name and his task, so it opens. After that the story runs
    from obstacle to remedy: ==“Instead” needs a rejected method before it==, and the wooden
    stethoscope is a copy of the paper tube, so it comes last.

- id: q_para_jumbles_0003
  difficulty: hard
  skill: argument_structure
  sentences:
    - >-
      A roof beam that still carries its bark can often be dated, from the pattern of its rings, to
      a single year.
    - >-
      ==Precision of that order== is so rare in archaeology that one easily forgets to ask which
      event has been dated.
    - >-
      Wood ==records the death of a tree== and is silent about everything that happened afterwards.
    - >-
      In dry country with few forests, ==that may include== centuries of being pulled out of one
      house and built into the next.
    - >-
      An excavator can be ==perfectly right about the timber==, in such a place, and badly wrong
      about the room beneath it.
  links:
    - >-
      “Precision of that order” refers to dating a beam to a single year.
    - >-
      The death of the tree answers the question of which event has been dated.
    - >-
      Being moved from house to house is part of “everything that happened afterwards”.
    - >-
      “Such a place” is the dry country where beams are reused, which is why a beam and its room can
      differ in age.
  explanation: >-
    The remark that wood records a tree’s death looks like an opener, but it ==answers the question
    of which event has been dated==. It also ends on “everything that happened afterwards”, which
    the reuse of beams fills in. The excavator’s mistake is the consequence, and “such a place” ties
    it to the dry country.

- id: q_para_jumbles_0004
  difficulty: easy
  skill: contrast_and_concession
  sentences:
    - >-
      Towns that replace a crossroads with a roundabout are sometimes dismayed to find that cars go
      on colliding there.
    - >-
      ==The collisions, however==, are no longer of the same kind as those that happened before.
    - >-
      ==Where vehicles once met== head-on or at right angles, they now merely scrape each other
      while moving slowly in the same direction.
    - >-
      ==Such a scrape== may mean a visit to the garage, but it seldom means a visit to the hospital.
  links:
    - >-
      “The collisions, however” takes up the cars that go on colliding and begins to answer the
      towns’ dismay.
    - >-
      The contrast between how vehicles once met and how they meet now explains what “no longer of
      the same kind” means.
    - >-
      “Such a scrape” needs the slow, glancing contact that has just been described.
  explanation: >-
    The towns’ disappointment opens, and “however” turns against it. The claim that the collisions
    are ==no longer of the same kind== comes before the description of the old and new kinds. “Such
    a scrape” picks up the new kind and explains why it matters.

- id: q_para_jumbles_0005
  difficulty: medium
  skill: process_steps
  sentences:
    - >-
      A female fig wasp enters an unripe fig through an opening so tight that it tears off her
      wings.
    - >-
      ==Unable ever to leave==, she lays her eggs among the tiny flowers that line the inside, and
      dies.
    - >-
      ==Her sons hatch first==, mate with the females and then chew a tunnel to the open air.
    - >-
      Being wingless, they have ==no use for it== themselves and die where they were born.
    - >-
      It is ==their sisters who fly out==, dusted with pollen, to look for a fig of their own.
  links:
    - >-
      The wasp is unable to leave because the opening has torn off her wings.
    - >-
      The sons can hatch only after their mother has laid her eggs.
    - >-
      “It” is the tunnel, which the sons have just chewed but cannot use.
    - >-
      The sisters who fly out are contrasted with the wingless brothers who have no use for the
      tunnel.
  explanation: >-
    Two sentences mention the lack of wings, but they concern different insects: “she” is the mother
    and “they” are her sons. The sons dig a tunnel and have ==no use for it themselves==, which
    raises the question of who does. The sisters answer it and begin the cycle again.

- id: q_para_jumbles_0006
  difficulty: hard
  skill: argument_structure
  sentences:
    - >-
      Shareholders in a failed company can lose what they paid for their shares, but their homes and
      savings are safe.
    - >-
      It is often said that ==the law has thereby reduced== the risks of doing business.
    - >-
      ==A debt, though, does not vanish== because one party has been excused from paying it.
    - >-
      It ==settles on someone else==, usually a supplier or a lender, who knows as much and adjusts
      his prices in advance.
    - >-
      Investors, in other words, ==have been buying== the protection that they think of as a gift.
  links:
    - >-
      “Thereby” refers to the rule that keeps shareholders’ homes and savings safe.
    - >-
      The debt that does not vanish is the objection to the common view that risk has been reduced.
    - >-
      Having said that the debt does not disappear, the writer says where it goes.
    - >-
      Investors can be said to buy their protection only because suppliers and lenders have adjusted
      their prices.
  explanation: >-
    The shape is rule, popular view, objection, conclusion. “Thereby” attaches the popular view to
    the rule, and “though” disputes it. The debt that does not vanish must land somewhere. The
    sentence about investors shares their subject with the opener, but “buying” makes sense ==only
    after prices have been adjusted==.

- id: q_para_jumbles_0007
  difficulty: easy
  skill: problem_and_solution
  sentences:
    - >-
      Before 1840, the postage on a British letter was normally paid by the person who received it.
    - >-
      ==This invited cheating==, since a sender could put a coded mark on the outside of the letter.
    - >-
      The recipient would ==read the mark==, learn that all was well and hand the letter back
      without paying.
    - >-
      ==The trick== became pointless once the post office began collecting its money in advance, by
      selling stamps.
  links:
    - >-
      “This” is the practice of charging the receiver, which is what made cheating possible.
    - >-
      The recipient can read “the mark” only after the sender has put it on the letter.
    - >-
      “The trick” is complete only when the letter has been handed back unpaid, and stamps then put
      an end to it.
  explanation: >-
    The old rule comes first, and “This invited cheating” comments on it. The cheat has ==two
    stages, the sender’s and then the recipient’s==, joined by “a coded mark” and “the mark”. Stamps
    close the paragraph by removing the reason for the whole trick.

- id: q_para_jumbles_0008
  difficulty: medium
  skill: cause_and_effect
  sentences:
    - >-
      Nearly every leading high jumper today crosses the bar backwards and comes down on the
      shoulders and neck.
    - >-
      It is tempting to wonder why ==so effective a style== did not catch on until the late 1960s.
    - >-
      ==Earlier athletes==, however, had nothing softer to land on than a heap of sand or sawdust.
    - >-
      Only when ==deep foam took its place== could anyone afford to stop worrying about the way down
      and think solely about the way up.
  links:
    - >-
      “So effective a style” refers to the backward jump that nearly all leading athletes use.
    - >-
      “Earlier athletes” are those before the late 1960s, and their hard landing explains the delay.
    - >-
      Foam takes the place of the heap of sand or sawdust just mentioned.
  explanation: >-
    The paragraph starts in the present and looks back, so the earliest events do not open it. The
    style is described, its late arrival is queried, and ==the hard landing answers the query==.
    “Took its place” needs the heap of sand immediately before it.

- id: q_para_jumbles_0009
  difficulty: hard
  skill: argument_structure
  sentences:
    - >-
      A census form has room for only so many occupations, and millions of working lives fit none of
      them exactly.
    - >-
      The woman who farms in June, sews in October and sells vegetables all winter ==must be entered
      as one thing==.
    - >-
      Taken singly, ==each such simplification== is far too small to matter to anyone.
    - >-
      But governments ==plan from the totals==, and they design loans, training and pensions for the
      tidy people they find there.
    - >-
      To qualify, citizens ==begin to make themselves tidy==, and the description grows a little
      truer with every count.
  links:
    - >-
      The woman with three trades is an example of a working life that fits no listed occupation.
    - >-
      “Each such simplification” refers to entering a person with several trades as one thing.
    - >-
      “The totals” are set against the entries taken singly, which seemed harmless.
    - >-
      Citizens change in order to qualify for the loans, training and pensions designed for tidy
      people.
  explanation: >-
    A general claim is followed by one woman’s case, which “each such simplification” then widens.
    The hinge is the contrast between ==entries taken singly and the totals==. Only when schemes
    have been built on those totals is there anything to qualify for, so the citizens’ response
    comes last.

- id: q_para_jumbles_0010
  difficulty: medium
  skill: time_sequence
  sentences:
    - >-
      When Uranus was found to be straying from its calculated path, Urbain Le Verrier blamed the
      pull of an unseen planet.
    - >-
      Astronomers ==looked where he told them== in 1846 and found Neptune within a single night.
    - >-
      He naturally ==tried the same reasoning== on Mercury, whose orbit was also slightly wrong.
    - >-
      ==This time== the searches went on for decades and turned up nothing that could be confirmed.
    - >-
      ==There was nothing to find==: the fault lay in the theory of gravity itself, as Einstein
      eventually showed.
  links:
    - >-
      The astronomers are looking for the unseen planet that Le Verrier has just proposed.
    - >-
      It is natural to repeat the reasoning only after it has succeeded in finding Neptune.
    - >-
      “This time” contrasts the fruitless search prompted by Mercury with the quick success before
      it.
    - >-
      “There was nothing to find” explains why decades of searching failed.
  explanation: >-
    There are two predictions and two searches, and each search must be matched with its own
    prediction. Neptune is the success that makes a second attempt natural. ==“This time” marks the
    second search== as a failure, and the flaw in the theory of gravity explains that failure.

- id: q_para_jumbles_0011
  difficulty: easy
  skill: reference_words
  sentences:
    - >-
      Certain lichens spread over bare rock at a slow and fairly steady rate, often less than a
      millimetre a year.
    - >-
      Anyone who knows ==that rate== can tell from the width of a patch roughly how long the rock
      has been exposed.
    - >-
      Since ==the figure varies with climate==, researchers first work it out in a local graveyard,
      where every stone carries a date.
    - >-
      ==They then climb== to the boulders left by a glacier and estimate when the ice withdrew.
  links:
    - >-
      “That rate” is the steady speed at which the lichens spread.
    - >-
      The need to know the rate leads to the graveyard, where researchers can work it out for the
      local climate.
    - >-
      “They then” continues the researchers’ work from the step that they take “first”.
  explanation: >-
    The fact about lichens opens, and “that rate” shows how it can be used. The method comes after
    the principle, and its two stages are marked by ==“first” and “then”==: dated gravestones give
    the local rate, which is afterwards applied to undated boulders.

- id: q_para_jumbles_0012
  difficulty: hard
  skill: contrast_and_concession
  sentences:
    - >-
      Greek and Roman scribes often ran their words together in an unbroken stream of letters, which
      looks to us like plain carelessness.
    - >-
      Yet ==their readers seldom complained==, for they commonly sounded out a text and let the ear
      find the divisions.
    - >-
      That works well enough, provided that the language on the page is ==one you have heard since
      childhood==.
    - >-
      The Irish monks who took up Latin centuries later ==had no such advantage==.
    - >-
      The space between words, now indispensable to the most fluent reader, owes its spread to
      ==these struggling foreigners==.
  links:
    - >-
      “Yet” answers the charge of carelessness by showing that the scribes’ readers managed well.
    - >-
      “That” is letting the ear find the divisions, and the writer now states the condition on which
      it depends.
    - >-
      The advantage that the monks lacked is having heard the language since childhood.
    - >-
      “These struggling foreigners” are the Irish monks who had to learn Latin.
  explanation: >-
    The ancient practice is described and then defended. The defence holds only on one condition,
    and that condition, ==knowing the language by ear from childhood==, is the “advantage” that the
    monks lacked. The sentence on the space between words sounds like an opener, but “these
    struggling foreigners” needs the monks.

- id: q_para_jumbles_0013
  difficulty: easy
  skill: problem_and_solution
  sentences:
    - >-
      Plant a pip from the finest apple you have ever eaten, and the tree will probably bear
      something small and sour.
    - >-
      Growers ==avoid this disappointment== by not raising their varieties from seed at all.
    - >-
      They ==cut a twig from the tree they admire== and bind it to the rooted stem of another.
    - >-
      Once ==the two have fused==, every branch that grows above the join yields exactly the fruit
      they wanted.
  links:
    - >-
      “This disappointment” is the small, sour fruit that comes from planting a pip.
    - >-
      Cutting and binding a twig is what the growers do in place of sowing seed.
    - >-
      “The two” are the twig and the rooted stem that have just been bound together.
  explanation: >-
    The sour fruit is the problem, and “this disappointment” names it. The growers must be
    introduced before “They” can cut a twig. ==“The two” are the twig and the stem==, so the fusing,
    and the good fruit that results, come at the end.

- id: q_para_jumbles_0014
  difficulty: medium
  skill: cause_and_effect
  sentences:
    - >-
      In a Paris apartment house of the 1850s, you could estimate a tenant’s income by counting the
      stairs to his door.
    - >-
      ==The more there were==, the poorer he was, and the servants slept directly under the roof.
    - >-
      The passenger lift made ==all that climbing== unnecessary, and people began to notice what
      else the upper floors had to offer.
    - >-
      ==Light, quiet and a view== were soon fetching a premium, and the rich moved up to where their
      maids had been.
  links:
    - >-
      “The more there were” refers to the stairs and explains how counting them revealed income.
    - >-
      The lift removes the climbing that had made the top of the house the place for the poor.
    - >-
      Light, quiet and a view are “what else” the upper floors had to offer.
  explanation: >-
    The old arrangement takes two sentences: the claim about stairs, then the rule that explains it.
    The lift is the turning point. It ends on ==what else the upper floors had to offer==, and the
    list of light, quiet and a view supplies exactly that, while reversing the old order.

- id: q_para_jumbles_0015
  difficulty: hard
  skill: cause_and_effect
  sentences:
    - >-
      Merchants in seventeenth-century London often left their coin with a goldsmith and took away a
      written promise to return it on demand.
    - >-
      Settling a bill meant ==fetching the metal out==, only for the person paid to carry it
      straight back to the same strongroom.
    - >-
      It was simpler to ==hand over the paper==, and in time most people did.
    - >-
      The keeper of the coin could hardly fail to notice that ==his chests were now seldom opened==.
    - >-
      From there it was a short step to issuing ==more promises than the chests could honour==, and
      charging interest on the surplus.
  links:
    - >-
      Fetching the metal out is necessary because the merchants have left their coin with the
      goldsmith.
    - >-
      Handing over the paper is “simpler” than carrying coin out of the strongroom and back again.
    - >-
      The chests are now seldom opened because people have begun paying with the paper.
    - >-
      The goldsmith dares to issue extra promises only after noticing that few people come for their
      coin.
  explanation: >-
    Follow the causes, since the nouns keep changing: the promise becomes “the paper” and the
    goldsmith “the keeper of the coin”. A clumsy way of paying leads to a simpler one. ==Because
    paper circulates, the chests stay shut==, and noticing this is what tempts the goldsmith to lend
    money that he does not hold.

- id: q_para_jumbles_0016
  difficulty: easy
  skill: time_sequence
  sentences:
    - >-
      The first books for blind readers simply used ordinary letters, enlarged and raised from the
      page.
    - >-
      ==These shapes== had been designed for the eye, and a finger could trace them only very
      slowly.
    - >-
      A blind schoolboy, Louis Braille, ==replaced them== with clusters of dots, each small enough
      to be felt in one touch.
    - >-
      His classmates took to ==the new code== at once, though their school did not officially adopt
      it until after his death.
  links:
    - >-
      “These shapes” are the ordinary raised letters of the first books.
    - >-
      Braille’s dots, felt in one touch, answer the problem of letters that had to be traced slowly.
    - >-
      “His classmates” and “the new code” both need Braille and his dots to have been introduced.
  explanation: >-
    The paragraph runs from the old method to its fault, then to the invention and its reception.
    ==“These shapes” must mean the ordinary letters==, because the dots were designed for the finger
    and not the eye. “His classmates” can appear only once Braille has been named.

- id: q_para_jumbles_0017
  difficulty: medium
  skill: process_steps
  sentences:
    - >-
      A ditch that was filled in two thousand years ago still holds more moisture than the
      undisturbed ground on either side.
    - >-
      In most summers ==this makes no difference== to the barley growing above it, since there is
      water enough for the whole field.
    - >-
      ==During a drought==, the plants with their roots in the old trench stay green for a week or
      two longer than the rest.
    - >-
      Someone walking past sees ==only a patchy crop==, with no particular pattern to it.
    - >-
      From an aeroplane, ==the patches join up== into the outline of a forgotten fort.
  links:
    - >-
      “This” is the extra moisture in the ditch, which does not matter when the whole field has
      enough.
    - >-
      The drought is the exception to “most summers”, when the barley all looks alike.
    - >-
      The crop looks patchy because some plants have stayed green longer than others.
    - >-
      The view from the air turns the walker’s meaningless patches into an outline.
  explanation: >-
    Two contrasts organise the paragraph: ==most summers against a drought, and the ground against
    the air==. The weather pair comes first because it produces the uneven crop. The walker then
    sees patches, and only after that can “the patches” join up for someone flying overhead.

- id: q_para_jumbles_0018
  difficulty: hard
  skill: claim_and_example
  sentences:
    - >-
      We tend to suppose that a day off is worth the same whenever it happens to fall.
    - >-
      Soviet planners ==acted on that assumption== in 1929, when they gave each worker one day in
      five, staggered so that factories need never close.
    - >-
      On paper, ==everybody gained==, since rest now came round more often than before.
    - >-
      People ==hated it all the same==, because a husband was free while his wife was at work and
      his friends were on their shifts.
    - >-
      Leisure, it turned out, resembles a telephone, which is of little use ==unless other people
      have one too==.
  links:
    - >-
      The staggered Soviet week puts into practice the assumption that any day off is as good as
      another.
    - >-
      The gain on paper is worked out from the new allowance of one day in five.
    - >-
      “All the same” sets people’s hatred of the scheme against its apparent benefit.
    - >-
      The comparison with a telephone draws the lesson from being free when nobody else is.
  explanation: >-
    Two sentences make general claims about time off. The planners acted on ==the belief that timing
    does not matter==, so that belief comes first, and the telephone comparison, which says the
    opposite, is the lesson. In between, the gain “on paper” must precede the hatred felt “all the
    same”.

- id: q_para_jumbles_0019
  difficulty: easy
  skill: process_steps
  sentences:
    - >-
      A boat that has to climb to a higher stretch of canal begins by entering a chamber with gates
      at each end.
    - >-
      ==The gates behind it== are shut, and small openings in those ahead let water pour in from
      above.
    - >-
      The boat ==rises with this water== until the levels inside and beyond the chamber are equal.
    - >-
      ==Only then== can the upper gates, which were held shut by the difference in pressure, be
      pushed open by one person.
  links:
    - >-
      The gates can be shut behind the boat only once it has entered the chamber.
    - >-
      “This water” is the water that has just been let in from above.
    - >-
      “Only then” refers to the moment when the two levels become equal.
  explanation: >-
    Picture the process: enter, close the gates, fill, leave. Two sentences mention gates, but they
    describe different moments. The upper gates open ==only when the levels are equal==, so that
    sentence must wait until the boat has risen with the incoming water.

- id: q_para_jumbles_0020
  difficulty: medium
  skill: reference_words
  sentences:
    - >-
      English has an odd habit of calling an animal by one name in the field and by another on the
      plate.
    - >-
      ==Cow, sheep and pig== are native words, whereas beef, mutton and pork came over from France.
    - >-
      The usual explanation of ==the split in origin== is that, after 1066, the people who tended
      the animals and those who ate them spoke different languages.
    - >-
      ==The story is a little too neat==, since both sets of words were used in both senses for
      centuries afterwards.
  links:
    - >-
      The pairs such as cow and beef illustrate the habit of using two names for one animal.
    - >-
      “The split in origin” is the division between native and French words.
    - >-
      “The story” is the usual explanation about herders and diners, which the writer now questions.
  explanation: >-
    An observation is followed by examples, an explanation and a doubt. The explanation cannot come
    straight after the opener, because ==“the split in origin” needs the native and French words==
    to have been listed. “The story” that is too neat is that explanation, so the doubt closes the
    paragraph.
