- id: q_odd_sentence_0111
  difficulty: easy
  skill: different_viewpoint
  sentences:
    - text: >-
        The toymakers of Kondapalli carve a local wood so soft that it can be shaped with a small
        knife.
      rationale: >-
        It introduces the wood and its softness.
    - text: >-
        The same softness means that a slender arm or tail cut from the main block would soon snap.
      rationale: >-
        It shows the drawback of soft wood, that thin parts snap.
    - text: >-
        Each limb is therefore made separately, with the grain running along its length.
      rationale: >-
        It gives the carvers’ response and leaves the parts to be joined.
    - text: >-
        The pieces are then glued together with tamarind paste, and paint hides the joins.
      rationale: >-
        It completes the method by assembling the parts.
  oddSentence: >-
    Shopkeepers say that their customers now prefer smaller toys that fit in a suitcase.
  explanation: >-
    The paragraph explains ==how carvers work round the weakness of a soft wood==, by making limbs
    separately and gluing them on. What customers prefer is the seller’s concern. It mentions the
    toys but has no bearing on the wood or the method.

- id: q_odd_sentence_0112
  difficulty: hard
  skill: rival_explanation
  sentences:
    - text: >-
        Geologists long took the round lake at Lonar for the mouth of an old volcano.
      rationale: >-
        It gives the early, mistaken identification.
    - text: >-
        The guess was reasonable, since the rock for hundreds of kilometres around is solidified
        lava.
      rationale: >-
        It explains why the mistake was natural.
    - text: >-
        What overturned it was a kind of glass in the debris, which forms only under a shock greater
        than any eruption can deliver.
      rationale: >-
        It gives the evidence against a volcano.
    - text: >-
        The blow, it followed, had come from above, and had merely happened to land in volcanic
        country.
      rationale: >-
        It draws the true conclusion and accounts for the misleading rock.
  oddSentence: >-
    With no river to drain it, the hollow has gradually collected the salts that make its water so
    unusual.
  explanation: >-
    The paragraph asks ==what made the crater==, and moves from a volcano to an impact from space.
    The lack of a river is also a geological explanation, but of why the lake is salty. That plays
    no part in either the mistake or its correction.

- id: q_odd_sentence_0113
  difficulty: easy
  skill: different_stage
  sentences:
    - text: >-
        The two-humped camels of the Nubra valley look as though they have strayed from Central
        Asia, and in a sense they have.
      rationale: >-
        It poses the question of how the camels came there.
    - text: >-
        Their ancestors worked the caravan route that crossed the mountains from Yarkand.
      rationale: >-
        The caravan route explains the camels’ link with Central Asia.
    - text: >-
        When the frontier closed in the middle of the last century, some of the animals happened to
        be on the southern side.
      rationale: >-
        It describes the event that cut them off.
    - text: >-
        They were left there like passengers at a station where the trains have stopped running.
      rationale: >-
        It completes the explanation of their presence.
  oddSentence: >-
    A loaded caravan would set out before dawn, while the streams were still low.
  explanation: >-
    The paragraph explains ==how Central Asian camels came to be stranded in Nubra==. Setting out
    before dawn is a detail of a day’s march in the caravan era. It shares the setting but is no
    step in the story of the closed frontier.

- id: q_odd_sentence_0114
  difficulty: medium
  skill: different_aspect
  sentences:
    - text: >-
        Madhubani pictures were once painted on mud walls for a wedding and allowed to fade
        afterwards.
      rationale: >-
        It describes the art in its original form.
    - text: >-
        During a drought in the 1960s, the women who made them were urged to work on paper, which
        could be sold.
      rationale: >-
        It introduces the change of material.
    - text: >-
        A sheet that travels to a distant buyer needs something that a wall at home never did,
        namely a signature.
      rationale: >-
        It shows what selling required.
    - text: >-
        A measure meant only to provide an income thus turned anonymous housewives into artists with
        reputations.
      rationale: >-
        It draws the unplanned consequence of signing.
  oddSentence: >-
    The colours came from the kitchen and the yard, soot giving black and turmeric yellow.
  explanation: >-
    The thread runs from wall to paper to ==signatures and individual fame==. The source of the
    colours is part of the old domestic practice, but nothing later depends on it, and after the
    opening it would part the pictures from “the women who made them”.

- id: q_odd_sentence_0115
  difficulty: hard
  skill: mismatched_conclusion
  sentences:
    - text: >-
        The Faroe Islands wanted their roads photographed for an online map, but were too small to
        interest the company that made it.
      rationale: >-
        It states the problem, a failure to attract attention.
    - text: >-
        In 2016 the tourist office strapped cameras to some sheep and published the results.
      rationale: >-
        The sheep with cameras are the islanders’ response to being ignored.
    - text: >-
        As a survey this was hopeless, the surveyors having no interest in roads.
      rationale: >-
        It concedes that the scheme failed in its apparent purpose.
    - text: >-
        As a way of getting into the newspapers it was perfect, and the proper equipment arrived
        within weeks.
      rationale: >-
        It gives the real purpose, answering “As a survey”.
  oddSentence: >-
    A small place, it seems, can manage perfectly well without the big companies if it uses what it
    has.
  explanation: >-
    The sheep were a stunt to attract the map company, and it worked. The sentence about managing
    without big companies is the moral that one expects of such a tale, but ==the islanders did not
    manage without==: their own survey was hopeless, and success meant the company’s equipment
    arriving.

- id: q_odd_sentence_0116
  difficulty: hard
  skill: mismatched_example
  sentences:
    - text: >-
        When drought struck one of the Galapagos islands in 1977, the small, soft seeds were soon
        eaten up.
      rationale: >-
        It introduces the change in the food supply.
    - text: >-
        Finches with slightly deeper beaks could crack what remained, and more of them lived to
        breed.
      rationale: >-
        It shows which birds survived.
    - text: >-
        No individual’s beak grew by a hair, and yet the next generation’s were measurably deeper.
      rationale: >-
        It points out that the population changed though no bird did.
    - text: >-
        The average had moved simply because of who was missing from it.
      rationale: >-
        It explains that apparent contradiction.
  oddSentence: >-
    A blacksmith’s arm responds to hard work in much the same way, thickening a little with every
    year at the anvil.
  explanation: >-
    The paragraph insists that the finches changed as a group because some died, while no individual
    altered. The blacksmith seems to illustrate adapting to hardship, but ==his is a change within
    one body==, exactly the kind that the writer says did not happen.

- id: q_odd_sentence_0117
  difficulty: easy
  skill: different_aspect
  sentences:
    - text: >-
        Before the High Dam was built at Aswan, the Nile spread a layer of fresh silt over Egypt’s
        fields every year.
      rationale: >-
        It describes the river’s old gift to farmers.
    - text: >-
        That mud now settles at the bottom of the reservoir, where it is of no use to anybody.
      rationale: >-
        It says where the silt goes now.
    - text: >-
        Farmers downstream have had to make up the loss with artificial fertiliser.
      rationale: >-
        It gives the consequence for the fields.
    - text: >-
        Some of the dam’s electricity thus goes into manufacturing what the river used to deliver
        free.
      rationale: >-
        It closes with the irony of using the dam’s power to replace the silt.
  oddSentence: >-
    Whole temples were cut into blocks and rebuilt above the rising water.
  explanation: >-
    The paragraph follows ==the silt that the dam holds back== and the fertiliser that replaces it.
    Moving the temples was another consequence of the same dam, but it has nothing to do with soil,
    and would break the chain from lost mud to fertiliser.

- id: q_odd_sentence_0118
  difficulty: medium
  skill: misleading_link
  sentences:
    - text: >-
        For more than a century Samoa kept the same date as America, with which it had once done
        most of its trade.
      rationale: >-
        It gives the old arrangement and its reason.
    - text: >-
        As business shifted to Australia and New Zealand, this became expensive, since their Monday
        was its Sunday and its Friday their Saturday.
      rationale: >-
        It shows the arrangement becoming a handicap.
    - text: >-
        With the working weeks out of step at both ends, the government decided to cross the date
        line.
      rationale: >-
        Crossing the date line is the answer to the mismatched weeks.
    - text: >-
        The move required no ships, only the sacrifice of one day in December 2011.
      rationale: >-
        It explains how such a crossing is made.
  oddSentence: >-
    Drivers took the change calmly, although the buses now opened their doors on the wrong side.
  explanation: >-
    The paragraph is about ==changing the date to match trading partners==. “The change” in the
    sentence about drivers seems to refer to this, but a new date cannot put bus doors on the wrong
    side. It describes a different reform, a switch in the side of the road.

- id: q_odd_sentence_0119
  difficulty: hard
  skill: opposite_stance
  sentences:
    - text: >-
        The women who dive for shellfish off Jeju go down without air tanks, and can stay for only a
        minute or so.
      rationale: >-
        It introduces the practice that needs explaining.
    - text: >-
        Visitors assume that they are too poor or too old-fashioned to buy the equipment.
      rationale: >-
        It gives the outsiders’ explanation.
    - text: >-
        In fact it is forbidden, and the divers’ own associations are the keenest to keep it so.
      rationale: >-
        It shows that the limit is deliberate.
    - text: >-
        They know that a seabed which has fed twenty generations could be stripped by one that did
        not have to come up for breath.
      rationale: >-
        It supplies their reason for wanting the limit.
  oddSentence: >-
    Fortunately, modern gear is at last allowing them to gather far more on each descent.
  explanation: >-
    The writer presents diving without tanks as a wise restraint that protects the shellfish. The
    sentence about modern gear ==welcomes bigger harvests, as the visitors would==, and conflicts
    with the ban. The remark about twenty generations is needed to explain why divers support that
    ban.

- id: q_odd_sentence_0120
  difficulty: medium
  skill: rival_explanation
  sentences:
    - text: >-
        In 1291 Venice ordered its glassmakers to move their furnaces to the island of Murano.
      rationale: >-
        It reports the order to be explained.
    - text: >-
        The reason given was the danger of fire in a crowded city, and that was real enough.
      rationale: >-
        It gives the official reason and hints at another.
    - text: >-
        But the rulers cannot have overlooked a second advantage of gathering the whole trade in one
        small place.
      rationale: >-
        It hints that fire was not the only motive for choosing an island.
    - text: >-
        Men who knew valuable secrets could be watched there, and stopped from carrying them abroad.
      rationale: >-
        Guarding trade secrets is the second advantage just announced.
  oddSentence: >-
    The clearness of their glass was due to pure quartz pebbles and imported plant ash.
  explanation: >-
    The paragraph gives ==two reasons for moving the glassmakers==, fire and secrecy. The pebbles
    and ash explain something else, why the glass was so good. They might be among the secrets, but
    they are not the promised advantage of keeping everyone on one island.

- id: q_odd_sentence_0121
  difficulty: hard
  skill: rival_explanation
  sentences:
    - text: >-
        Trawlers off Newfoundland were still making good catches of cod shortly before the stock
        collapsed.
      rationale: >-
        It states the puzzle of good catches from a failing stock.
    - text: >-
        Officials took the full nets as evidence that the sea was full too.
      rationale: >-
        It gives the officials’ mistake of reading full nets as a full sea.
    - text: >-
        Cod, however, crowd together as their numbers fall, and the boats had sonar with which to
        find the crowd.
      rationale: >-
        It explains why catches could stay high.
    - text: >-
        The last shoal in the ocean would have filled a net just as quickly as the first.
      rationale: >-
        It drives home why catches said nothing about numbers.
  oddSentence: >-
    Their numbers may have stayed low since then because the small fish on which they feed have also
    declined.
  explanation: >-
    The paragraph explains ==why good catches hid the decline==: the remaining cod bunched up and
    were easy to find. The shortage of prey explains a different fact, their failure to recover
    afterwards. It says nothing about why officials were misled beforehand.

- id: q_odd_sentence_0122
  difficulty: easy
  skill: different_stage
  sentences:
    - text: >-
        Petra receives only a few showers a year, yet it once supported thousands of people and even
        gardens.
      rationale: >-
        It poses the puzzle of a city in the desert.
    - text: >-
        Its builders managed this by treating the bare cliffs around them as one enormous roof.
      rationale: >-
        Using the cliffs as a roof is the idea that solves the water shortage.
    - text: >-
        Gutters cut along the rock caught whatever fell and led it into covered tanks.
      rationale: >-
        It shows how the cliffs served as a roof.
    - text: >-
        A single storm, stored in this way, could be drunk for months.
      rationale: >-
        It shows how stored rain bridged the months between showers.
  oddSentence: >-
    A Swiss traveller reached the ruins in 1812, having disguised himself for the journey.
  explanation: >-
    The paragraph explains ==how a desert city got its water==, by catching rain from the cliffs and
    storing it. The Swiss traveller belongs to the story of the ruins, many centuries after the
    tanks were in use, and has nothing to do with the supply.

- id: q_odd_sentence_0123
  difficulty: medium
  skill: shifted_meaning
  sentences:
    - text: >-
        People tend to judge the strength of a soap by the amount of foam that it makes.
      rationale: >-
        It states the popular test of a cleaner.
    - text: >-
        Chemists know that the bubbles do little of the cleaning, and can make an excellent product
        with hardly any.
      rationale: >-
        It shows that foam is no guide to cleaning power.
    - text: >-
        When they do, customers decide that it is not working and use three times as much.
      rationale: >-
        It shows what happens if the foam is left out.
    - text: >-
        So an ingredient is added whose only task is to look busy.
      rationale: >-
        It gives the makers’ response to customers’ faith in foam.
  oddSentence: >-
    A stronger bar, which will not crack or crumble, needs several weeks of drying.
  explanation: >-
    The paragraph is about foam as a false sign of cleaning power. In the sentence about drying,
    ==“stronger” means physically harder, not better at cleaning==. It borrows the opening’s idea of
    strength but has nothing to say about bubbles or what customers believe.

- id: q_odd_sentence_0124
  difficulty: hard
  skill: mismatched_conclusion
  sentences:
    - text: >-
        Locksmiths of the nineteenth century were furious when one of their number published the
        weaknesses of the leading locks.
      rationale: >-
        It introduces the dispute over publication.
    - text: >-
        He was, they said, putting a textbook into the hands of every burglar in the land.
      rationale: >-
        It gives the locksmiths’ fear that publication would teach burglars.
    - text: >-
        His defenders replied that burglars, who had a professional interest in the subject, knew it
        all already.
      rationale: >-
        It answers the locksmiths by saying that burglars needed no teaching.
    - text: >-
        The only person whom silence had kept in the dark was the customer.
      rationale: >-
        It completes the reply by naming who really lacked the knowledge.
  oddSentence: >-
    A maker who offered a prize for opening his lock therefore gained publicity at very little risk.
  explanation: >-
    The paragraph is a debate on ==whether revealing a lock’s faults helps thieves or buyers==. The
    prize belongs to the same world, but its “therefore” does not follow: if the weaknesses were so
    widely known, the risk would be high. The remark about the customer is the real conclusion.

- id: q_odd_sentence_0125
  difficulty: medium
  skill: mismatched_example
  sentences:
    - text: >-
        The sewing machine cut the time needed to make a shirt from many hours to about one.
      rationale: >-
        It gives the saving that the machine offered.
    - text: >-
        Women who bought one might reasonably have expected to spend less of their lives sewing.
      rationale: >-
        It states the hope of less sewing that “Instead” disappoints.
    - text: >-
        Instead, families came to want more clothes, and fashion discovered a taste for rows of
        tucks and frills.
      rationale: >-
        More clothes and more frills explain where the saved time went.
    - text: >-
        The hours that had been saved were all spent again, at the same table.
      rationale: >-
        It concludes that no leisure was gained.
  oddSentence: >-
    Piped water likewise gave them back the mornings that they had spent at the well.
  explanation: >-
    The point is that ==a labour-saving device saved no time==, because standards rose. Piped water
    is introduced with “likewise”, but it is described as really giving time back. It illustrates
    the expectation that the paragraph shows to have been disappointed.

- id: q_odd_sentence_0126
  difficulty: easy
  skill: mismatched_remedy
  sentences:
    - text: >-
        Cocoa beans that are stored damp grow mouldy, so they must be dried as soon as fermentation
        ends.
      rationale: >-
        It establishes the need for drying.
    - text: >-
        In Chidi’s village, unfortunately, the main harvest comes in during the heaviest rains.
      rationale: >-
        The rains are what make drying the beans difficult.
    - text: >-
        He tried drying his over a wood fire, but buyers rejected them for tasting of smoke.
      rationale: >-
        The fire is his first attempt at drying, and its failure calls for another.
    - text: >-
        He now spreads them under a clear plastic roof, which admits the sun and keeps out the
        showers.
      rationale: >-
        The clear roof dries the beans without either rain or smoke.
  oddSentence: >-
    He protects the young trees from too much sun by planting bananas between them.
  explanation: >-
    The problem is ==drying beans in the rainy season==; a fire fails and a clear roof succeeds. The
    bananas are another of Chidi’s solutions and also involve the sun, but they shade growing trees
    and do nothing for damp beans.

- id: q_odd_sentence_0127
  difficulty: medium
  skill: different_stage
  sentences:
    - text: >-
        Darwin noticed that cinders scattered on a field had, some years later, disappeared beneath
        the turf.
      rationale: >-
        It reports the observation to be explained.
    - text: >-
        They had not sunk by their own weight, for light and heavy pieces lay at the same depth.
      rationale: >-
        It rules out sinking, so another cause of the burial is needed.
    - text: >-
        Worms had been swallowing soil below them and depositing it above, a few millimetres each
        year.
      rationale: >-
        The worms’ shifting of soil is what really buried the cinders.
    - text: >-
        It was a small instance of his favourite idea, that tiny causes need only time to produce
        great effects.
      rationale: >-
        It draws Darwin’s lesson from the worms’ few millimetres a year.
  oddSentence: >-
    To test their hearing, he later had his son play the bassoon to them.
  explanation: >-
    The paragraph explains ==how worms bury objects, little by little==. The bassoon belongs to
    another of Darwin’s inquiries, into what worms can sense. Placed after the worms, it would cut
    “a small instance” off from the slow burial that it describes.

- id: q_odd_sentence_0128
  difficulty: hard
  skill: misleading_link
  sentences:
    - text: >-
        A date stone that is planted will grow into a palm, but there is no telling what its fruit
        will be like.
      rationale: >-
        It gives the reason not to grow palms from seed.
    - text: >-
        Growers therefore multiply a good tree by cutting off the shoots at its base, each an exact
        copy of the parent.
      rationale: >-
        Copying from shoots is the growers’ answer to unpredictable seedlings.
    - text: >-
        In time a whole oasis may be, in effect, a single individual standing in ten thousand
        places.
      rationale: >-
        It shows where repeated copying leads.
    - text: >-
        Any disease that finds a way into one trunk has then found a way into them all.
      rationale: >-
        It shows the danger of an oasis of identical trees.
  oddSentence: >-
    Such variety lets a family harvest early and late kinds for months together.
  explanation: >-
    The paragraph moves from unpredictable seedlings to identical copies and their shared weakness.
    “Such variety” might seem to mean the seedlings, but they are a gamble that growers avoid. ==A
    planned mix of early and late kinds is never described==, and it would wreck the “therefore”
    that follows.

- id: q_odd_sentence_0129
  difficulty: easy
  skill: different_viewpoint
  sentences:
    - text: >-
        The little train to Darjeeling takes about seven hours over a journey that a taxi can do in
        three.
      rationale: >-
        It establishes how slow the train is.
    - text: >-
        By any ordinary test of transport, it should have been closed long ago.
      rationale: >-
        It turns the train’s slowness into the puzzle of its survival.
    - text: >-
        It survives because its passengers are no longer people who want to get to the top.
      rationale: >-
        It explains that speed no longer matters to the train’s passengers.
    - text: >-
        They have come for the ride itself, and would feel cheated if it were quicker.
      rationale: >-
        It says what the passengers do want.
  oddSentence: >-
    Mechanics at the workshop have to make spare parts for the engines by hand.
  explanation: >-
    The paragraph explains ==why a very slow train survives==: its passengers want the ride, not the
    arrival. The mechanics also help to keep it going, but their work is a view from the workshop
    and does not answer the question about slowness.

- id: q_odd_sentence_0130
  difficulty: medium
  skill: rival_explanation
  sentences:
    - text: >-
        It used to be taught that a camel crosses the desert by carrying water in its hump.
      rationale: >-
        It gives the old belief about the hump, which is then corrected.
    - text: >-
        The hump is really fat, and the animal’s secret lies less in storing water than in refusing
        to spend it.
      rationale: >-
        It replaces storage with economy.
    - text: >-
        Where we would sweat to stay cool, for instance, it lets its body warm up by several degrees
        during the day.
      rationale: >-
        Not sweating is an instance of saving water, and it leaves heat to be disposed of.
    - text: >-
        The surplus heat is given back to the cold night air, without the loss of a drop.
      rationale: >-
        It explains how the camel cools down free of cost.
  oddSentence: >-
    It does not sink in soft sand because its feet spread under the load.
  explanation: >-
    The paragraph explains ==how a camel manages with so little water==. Its spreading feet also
    help it to cross a desert, but they explain why it does not sink, a separate ability. The
    warming by day needs the cooling by night to complete the account.

- id: q_odd_sentence_0131
  difficulty: hard
  skill: mismatched_remedy
  sentences:
    - text: >-
        Show a specialist a hundred chest X-rays of which half contain a tumour, and she will miss
        very few.
      rationale: >-
        It gives performance when targets are common.
    - text: >-
        Hide the same tumours among ten thousand healthy chests, as a screening programme does, and
        she will miss more.
      rationale: >-
        It shows performance falling when they are rare.
    - text: >-
        Her eyes are no worse; it is just that someone who has rightly said “nothing” all morning
        needs more evidence to say “something”.
      rationale: >-
        It locates the cause in expectation, not eyesight.
    - text: >-
        One proposed cure is to slip known cases into the pile, so that the rare thing stops being
        rare.
      rationale: >-
        Adding known cases removes the rarity that causes the misses.
  oddSentence: >-
    Brighter, sharper screens are the obvious answer, since they bring out shadows too faint for the
    eye.
  explanation: >-
    The misses are caused by rarity, which makes the specialist reluctant to report a finding.
    Adding known cases attacks that cause. Better screens ==cure poor visibility, which the
    paragraph has ruled out==: she sees the very same tumours well enough when they are common.

- id: q_odd_sentence_0132
  difficulty: easy
  skill: different_aspect
  sentences:
    - text: >-
        Artificial legs designed in the West assumed a wearer who sat on chairs and always wore
        shoes.
      rationale: >-
        It describes the assumptions behind imported limbs.
    - text: >-
        Many Indian patients, who needed to squat and to walk barefoot in wet fields, soon went back
        to their crutches.
      rationale: >-
        It shows Western limbs failing people who squat and go barefoot.
    - text: >-
        A surgeon and a craftsman in Jaipur decided that it was the limb, not the patient, that
        should change its habits.
      rationale: >-
        It introduces the decision to redesign.
    - text: >-
        The rubber foot that they produced bends at the ankle and comes to no harm in mud.
      rationale: >-
        It shows the new design meeting both needs.
  oddSentence: >-
    Some patients go on feeling an itch in the foot that they have lost.
  explanation: >-
    The paragraph tells ==how a limb was redesigned for Indian ways of living==. The itch in a
    missing foot is a real experience of the same patients, but it is a matter of nerves,
    unconnected with squatting, mud or design.

- id: q_odd_sentence_0133
  difficulty: hard
  skill: shifted_meaning
  sentences:
    - text: >-
        Urmila’s bakery scale reads forty grams too heavy, but it does so every single time.
      rationale: >-
        It introduces an instrument with a constant error.
    - text: >-
        Her neighbour’s is just as far out, but it is sometimes over and sometimes under, and so is
        right on average.
      rationale: >-
        It introduces the second scale, whose error wanders.
    - text: >-
        Anyone who looked only at averages would prefer the second, yet any baker would choose the
        first.
      rationale: >-
        It states the baker’s surprising preference for the scale that is always heavy.
    - text: >-
        An error that never varies can be subtracted, whereas one that wanders can only be suffered.
      rationale: >-
        It explains the baker’s choice.
  oddSentence: >-
    Neither scale has ever broken down, and reliability is what a busy kitchen needs most.
  explanation: >-
    The paragraph compares a steady error with a wandering one and explains why the steady one is
    better. The sentence about breakdowns sounds like its moral, but ==“reliability” there means not
    failing, not reading consistently==. Being true of both scales, it cannot explain a choice
    between them.

- id: q_odd_sentence_0134
  difficulty: medium
  skill: different_viewpoint
  sentences:
    - text: >-
        Pedestrians who are not told how long a red light will last begin to cross after about half
        a minute.
      rationale: >-
        It states the problem of impatient crossing.
    - text: >-
        Engineers used to conclude that the wait was too long, though they could seldom afford to
        shorten it.
      rationale: >-
        It blames the length of the wait, a diagnosis that the countdown upsets.
    - text: >-
        Then they found that people would stand much longer if a display counted down the seconds.
      rationale: >-
        The countdown upsets the diagnosis that the wait was too long.
    - text: >-
        What had been unbearable was evidently not the delay but the suspicion that it might never
        end.
      rationale: >-
        It concludes from the countdown that uncertainty was the real trouble.
  oddSentence: >-
    Drivers, meanwhile, dislike any signal that stops them when nobody is crossing.
  explanation: >-
    The paragraph shows that ==pedestrians mind uncertainty more than waiting==. The drivers’
    complaint is also about impatience at signals, but it comes from the other party and concerns
    needless stops, so it is no evidence for or against the countdown.

- id: q_odd_sentence_0135
  difficulty: easy
  skill: different_stage
  sentences:
    - text: >-
        Balloon passengers are often surprised to be told to report at five in the morning.
      rationale: >-
        It introduces the early start to be explained.
    - text: >-
        The hour is chosen not for the sunrise but for the state of the air.
      rationale: >-
        It names the air as the reason for the early start.
    - text: >-
        Once the ground has warmed, invisible columns begin to rise from it and can toss a balloon
        about.
      rationale: >-
        It describes the danger later in the day.
    - text: >-
        The pilot wants to be safely down before the first of them has formed.
      rationale: >-
        It links the rising columns of air to the early start.
  oddSentence: >-
    After landing, everyone is expected to help squeeze the fabric back into its bag.
  explanation: >-
    The paragraph explains ==why balloons fly at dawn==: the air turns rough once the ground warms.
    Packing the fabric follows the landing in time, but it is not part of the reason for the early
    start, which is the only matter being discussed.

- id: q_odd_sentence_0136
  difficulty: hard
  skill: mismatched_conclusion
  sentences:
    - text: >-
        Pandya’s firm was proud that nine out of ten deliveries arrived by the promised date.
      rationale: >-
        It introduces the measure of punctuality.
    - text: >-
        When managers were offered a bonus for improving the figure, it rose within a month to
        ninety-nine in a hundred.
      rationale: >-
        It reports the apparent improvement.
    - text: >-
        No lorry had been bought and no route changed, which should have made somebody curious.
      rationale: >-
        It signals that the improvement is suspect.
    - text: >-
        The managers had simply added three days to every promise, and parcels took as long as ever.
      rationale: >-
        The longer promises reveal how the figure rose with no gain in speed.
  oddSentence: >-
    Bonuses can evidently bring out reserves of speed that nobody knew a firm possessed.
  explanation: >-
    The figure improved because promises were loosened, while deliveries were no faster. The
    sentence about reserves of speed would follow from the first half alone, but ==it draws the
    lesson that the ending destroys==. It cannot be the ending itself, since “should have made
    somebody curious” promises an exposure.

- id: q_odd_sentence_0137
  difficulty: medium
  skill: mismatched_remedy
  sentences:
    - text: >-
        The keeper of a water clock in a northern town faced a difficulty unknown in Egypt.
      rationale: >-
        It announces a problem peculiar to cold places.
    - text: >-
        On a hard winter’s night, time would simply stop, and sometimes crack the vessel as well.
      rationale: >-
        It says what the problem was: freezing.
    - text: >-
        Some tried keeping a fire beside it, which meant that somebody had to stay awake to tend the
        fire.
      rationale: >-
        The fire is a first, troublesome way of preventing the freezing.
    - text: >-
        It is little wonder that such places welcomed a clock driven by a falling weight.
      rationale: >-
        It gives the remedy that removed water altogether.
  oddSentence: >-
    Drilling the hole through a gemstone kept it from wearing wider over the years.
  explanation: >-
    The difficulty is ==water freezing==, met first with a fire and then with a clock that needs no
    water. The gemstone is a real improvement to water clocks, but it prevents wear, which would be
    just as much of a problem in Egypt.

- id: q_odd_sentence_0138
  difficulty: easy
  skill: mismatched_example
  sentences:
    - text: >-
        A good city wall was designed so that an attacker could never get out of sight of the
        defenders.
      rationale: >-
        It states the aim of keeping attackers in sight, which the towers serve.
    - text: >-
        The weak spot was the very foot of the wall, which a guard could see only by leaning out.
      rationale: >-
        It identifies where the principle was hard to meet.
    - text: >-
        Builders dealt with this by adding towers that jutted forward at regular intervals.
      rationale: >-
        The jutting towers are the builders’ answer to the blind spot.
    - text: >-
        From these, archers could look back along the stonework and shoot at anyone sheltering
        against it.
      rationale: >-
        It explains how the towers removed the blind spot.
  oddSentence: >-
    A deep well, for instance, could keep the defenders alive through a long siege.
  explanation: >-
    The paragraph is about ==leaving attackers nowhere to hide==, and the projecting towers achieve
    that. The well is introduced as an instance, but it illustrates a different need of a fortress,
    surviving a siege, and has nothing to do with lines of sight.

- id: q_odd_sentence_0139
  difficulty: hard
  skill: different_aspect
  sentences:
    - text: >-
        Scholars can often read a clay tablet from which a third of the text has broken away.
      rationale: >-
        It states the feat of reading a broken tablet, which fixed wording explains.
    - text: >-
        They owe this less to genius than to the dullness of the scribes, who used the same wording
        in every contract.
      rationale: >-
        It gives the reason, fixed wording.
    - text: >-
        The method has an awkward limit, since it can restore only what was entirely predictable.
      rationale: >-
        It introduces the weakness of relying on formulas.
    - text: >-
        If anyone ever did write something surprising in the missing corner, we have silently
        corrected him.
      rationale: >-
        It spells out what may be lost when gaps are filled from standard wording.
  oddSentence: >-
    Fragments of one tablet may also lie in museums on different continents, having been sold
    separately by dealers.
  explanation: >-
    The paragraph explains how standard wording lets scholars fill gaps, and warns that ==the method
    can never recover anything unusual==. Scattered fragments are another difficulty with broken
    tablets, but not a limit of this method. The odd-sounding line about correcting a scribe is the
    warning’s point.

- id: q_odd_sentence_0140
  difficulty: easy
  skill: misleading_link
  sentences:
    - text: >-
        Keepers at an aquarium noticed that an octopus squirted water at one member of staff and at
        nobody else.
      rationale: >-
        It reports the behaviour that raises a question.
    - text: >-
        Since they all wore the same uniform, it seemed that the animal could tell human faces
        apart.
      rationale: >-
        It turns the squirting into a guess that the octopus knows faces.
    - text: >-
        To check, two people dressed alike and visited it daily, one bringing food and the other a
        bristly stick.
      rationale: >-
        The two visitors dressed alike put the guess about faces to the test.
    - text: >-
        Within a fortnight it was approaching the first and aiming its jet at the second.
      rationale: >-
        The animal’s different treatment of the two visitors confirms the guess.
  oddSentence: >-
    Such escapes usually happen at night, through any gap wider than its beak.
  explanation: >-
    The paragraph goes from an observation to a test of ==whether an octopus recognises people==.
    “Such escapes” suits an article about mischief in aquariums, but squirting a keeper is not an
    escape, and the animal never leaves its tank in these sentences.
