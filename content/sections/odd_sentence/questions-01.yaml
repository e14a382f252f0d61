- id: q_odd_sentence_0001
  difficulty: easy
  skill: different_stage
  sentences:
    - text: >-
        Vanilla vines shipped from Mexico to other tropical countries flowered readily, yet for
        decades they produced almost no pods.
      rationale: >-
        It sets the puzzle of vines that flowered abroad without fruiting.
    - text: >-
        The growers had brought the plant but left behind the insects that pollinated it at home.
      rationale: >-
        It explains the missing pods and introduces the insects.
    - text: >-
        Unless a substitute for those visitors could be found, the new plantations would remain
        merely ornamental.
      rationale: >-
        “Those visitors” are the insects, and the need for a substitute prepares for the solution.
    - text: >-
        One was supplied in 1841 by an enslaved boy on Réunion, who showed that a sliver of wood and
        a thumb could do the job.
      rationale: >-
        “One” is the substitute just called for: pollination by hand.
  oddSentence: >-
    The growers then sweat the pods in blankets for days, since vanilla has almost no scent when it
    leaves the plant.
  explanation: >-
    The paragraph explains why transplanted vanilla bore no pods and how hand pollination solved the
    problem. Sweating the pods in blankets belongs to ==the curing that follows a harvest==. Its
    “then” continues a list of processing steps that the other sentences never begin.

- id: q_odd_sentence_0002
  difficulty: medium
  skill: different_aspect
  sentences:
    - text: >-
        Cities that fitted their traffic lights with LED lamps were pleased that these wasted so
        little energy as heat.
      rationale: >-
        It introduces the new lamps and the wasted heat on which the story turns.
    - text: >-
        In cold countries, however, it emerged that the waste had been doing a useful job.
      rationale: >-
        It turns the supposed fault of the old lamps into a benefit.
    - text: >-
        It had melted the snow that blew into the signals, which now stayed white and unreadable
        after a storm.
      rationale: >-
        It names the useful job that the heat had been doing.
    - text: >-
        Some councils have ended up buying warmers to put back part of what they had paid to remove.
      rationale: >-
        The warmers restore the lost heat, completing the irony set up at the start.
  oddSentence: >-
    They also fail gradually, a few dots at a time, instead of going dark all at once.
  explanation: >-
    Follow the heat: the new lamps waste little, the waste used to melt snow, and councils now pay
    to restore it. Failing gradually is ==another merit of the lamps, unconnected with heat==.
    Placed after the opening, it would cut “the waste” off from what it refers to.

- id: q_odd_sentence_0003
  difficulty: hard
  skill: mismatched_conclusion
  sentences:
    - text: >-
        Shoppers who hear that cork comes from trees sometimes choose a plastic stopper in the
        belief that they are sparing a forest.
      rationale: >-
        It states the well-meant belief that the rest overturns.
    - text: >-
        But the oak is only stripped of its bark, which grows back, and it is left standing for as
        long as that crop pays.
      rationale: >-
        It corrects the belief and ties the tree’s survival to its earnings.
    - text: >-
        An owner who can no longer sell the harvest has every reason to clear the land for something
        else.
      rationale: >-
        It spells out what happens when the bark stops paying.
    - text: >-
        Here, unusually, it is the customer’s abstinence and not his appetite that brings out the
        axe.
      rationale: >-
        It closes the argument: refusing cork is what endangers the trees.
  oddSentence: >-
    Every shopper who chooses plastic thus gives the forest a little longer to grow back after the
    harvest.
  explanation: >-
    The writer argues that cork oaks survive because their bark sells, so refusing cork endangers
    them. The sentence about giving the forest longer to grow back borrows the right words but
    ==endorses the belief being refuted==. The remark about the axe, though it repeats nothing, is
    the true conclusion.

- id: q_odd_sentence_0004
  difficulty: easy
  skill: different_aspect
  sentences:
    - text: >-
        A hot-air balloon has no rudder, and its pilot can do nothing directly except go up or down.
      rationale: >-
        It states the limitation that makes steering a puzzle.
    - text: >-
        That is less of a handicap than it sounds, because winds at different heights often blow in
        different directions.
      rationale: >-
        It explains why vertical control may be enough.
    - text: >-
        By climbing into one layer or sinking into another, she can borrow whichever current suits
        her.
      rationale: >-
        It shows how the pilot uses the differing winds.
    - text: >-
        A skilful sequence of such moves can bring her to a field chosen before she left the ground.
      rationale: >-
        “Such moves” are the climbs and descents, which add up to steering.
  oddSentence: >-
    The basket is still made of wicker, which bends on hitting the ground and so protects the pilot.
  explanation: >-
    Four sentences answer one question: ==how a balloon can be steered without a rudder==. The pilot
    changes height, finds a suitable wind and reaches her field. The wicker basket mentions the
    pilot and the ground, but it concerns safety on impact and plays no part in steering.

- id: q_odd_sentence_0005
  difficulty: medium
  skill: different_aspect
  sentences:
    - text: >-
        Most people picture an icebreaker as a knife, slicing its way forward with a sharp prow.
      rationale: >-
        It presents the popular picture that is about to be corrected.
    - text: >-
        Seen in dry dock, though, the front of the ship looks more like the back of a spoon.
      rationale: >-
        The spoon replaces the knife with the ship’s real shape.
    - text: >-
        That curve lets it slide up on to the frozen surface instead of striking the edge.
      rationale: >-
        “That curve” is the spoon shape, and this gives its purpose.
    - text: >-
        The real work is then done by weight, as the sheet bends and snaps under thousands of tonnes
        of steel.
      rationale: >-
        It completes the correction by saying what does break the ice.
  oddSentence: >-
    Its steel must be of a special grade, since the ordinary kind turns brittle in extreme cold.
  explanation: >-
    The paragraph corrects a picture of how an icebreaker works: the bow is rounded, rides up on the
    ice and breaks it by weight. The grade of steel concerns ==how the ship avoids being broken
    itself==. The word “steel” is its only tie to the argument.

- id: q_odd_sentence_0006
  difficulty: easy
  skill: different_aspect
  sentences:
    - text: >-
        The Nobel Prize for the discovery of insulin went to two men, although four had been central
        to the work.
      rationale: >-
        It sets up the mismatch between two winners and four contributors.
    - text: >-
        One of the winners, Frederick Banting, was furious that his young assistant had been passed
        over, and gave him half his money.
      rationale: >-
        It gives the first winner’s response to the omission.
    - text: >-
        The other, John Macleod, responded by sharing his own portion with the chemist who had
        purified the extract.
      rationale: >-
        “The other” completes the pair of winners.
    - text: >-
        All four were thus paid in the end, though the official record still shows only two names.
      rationale: >-
        It returns to the four and the two of the opening.
  oddSentence: >-
    Before the discovery, young patients had been kept alive on diets so strict that some of them
    starved.
  explanation: >-
    The subject is ==how the prize was shared among four researchers==: two won it, and each divided
    his money with a colleague. The starvation diets belong to the story of what insulin did for
    patients, which none of the other sentences takes up.

- id: q_odd_sentence_0007
  difficulty: hard
  skill: mismatched_example
  sentences:
    - text: >-
        If fever were merely damage done by an infection, we should not expect a sick animal to go
        looking for it.
      rationale: >-
        It sets a test: would an animal seek a fever if it were only harmful?
    - text: >-
        Lizards make the matter easy to test, since they can raise their temperature only by moving
        somewhere warmer.
      rationale: >-
        It explains why lizards can show whether fever is sought.
    - text: >-
        Injected with bacteria, they crawl to the hot end of the cage and stay there.
      rationale: >-
        It reports that sick lizards do seek the heat.
    - text: >-
        Those prevented from making the journey die in greater numbers, which suggests that the
        discomfort is a defence.
      rationale: >-
        It gives the result that settles the opening question.
  oddSentence: >-
    Such damage is equally plain in sick birds, whose temperature can rise until the fever is
    deadlier than the infection.
  explanation: >-
    The paragraph argues that fever is a defence: infected lizards seek warmth and fare worse
    without it. The sentence about birds looks like a second example, but “equally plain” would need
    the lizards to have shown harm from fever. ==It illustrates the view that the experiment
    undermines==.

- id: q_odd_sentence_0008
  difficulty: medium
  skill: different_aspect
  sentences:
    - text: >-
        Before 1914, a traveller could cross most of the frontiers between Lisbon and Berlin without
        being asked for a passport.
      rationale: >-
        It describes the freedom that the war interrupted.
    - text: >-
        The checks brought in during the war were presented as an emergency measure against spies.
      rationale: >-
        It introduces the controls and their supposedly temporary purpose.
    - text: >-
        When peace came, delegates accordingly met to discuss how the old freedom might be restored.
      rationale: >-
        “The old freedom” recalls the pre-war years, and “accordingly” follows from the emergency
        having ended.
    - text: >-
        They settled for a standard booklet to be used in the meantime, and the meantime has now
        lasted a century.
      rationale: >-
        It gives the outcome of the meeting: the temporary became permanent.
  oddSentence: >-
    Many of those who applied during the war resented having the shape of their nose and chin
    recorded by a clerk.
  explanation: >-
    The paragraph tells ==how a temporary measure became permanent==: free travel, wartime checks, a
    plan to end them and a stopgap that stayed. The applicants’ dislike of being described belongs
    to the same years, but it concerns what a passport contained and not why passports survived.

- id: q_odd_sentence_0009
  difficulty: hard
  skill: different_aspect
  sentences:
    - text: >-
        A company’s statement of values tells us how it wishes to be seen, and nobody would use it
        to find out how the office is run.
      rationale: >-
        It supplies the modern comparison to which “the same spirit” refers.
    - text: >-
        Hammurabi’s laws, with their exact penalty for every offence, may need to be read in the
        same spirit.
      rationale: >-
        It applies the comparison to the ancient code.
    - text: >-
        Plenty of records survive from the trials of the period, and the judges in them hardly ever
        appear to consult the king’s text.
      rationale: >-
        It gives the evidence that the laws did not govern daily practice.
    - text: >-
        Scribes, on the other hand, went on admiring and copying it for a thousand years, so as
        publicity it worked.
      rationale: >-
        It sets the scribes against the judges and confirms the reading as self-advertisement.
  oddSentence: >-
    The penalty for an offence also depended on the victim, an injury to a nobleman costing far more
    than one to a slave.
  explanation: >-
    The claim is that the code was ==a display of royal virtue more than a working manual==: judges
    ignored it, while scribes preserved it. The company’s values look foreign, but “the same spirit”
    needs them. How penalties varied with rank describes the laws’ contents, not their purpose.

- id: q_odd_sentence_0010
  difficulty: medium
  skill: different_aspect
  sentences:
    - text: >-
        A blob of wax was never going to stop anyone who really wanted to open a letter.
      rationale: >-
        It concedes the seal’s weakness as a barrier.
    - text: >-
        Its purpose was to make sure that he could not do so without the fact being known.
      rationale: >-
        It states what the wax was really for.
    - text: >-
        Since a courier who delivered a cracked seal would have to explain it, he generally left it
        alone.
      rationale: >-
        It shows how the certainty of detection deterred prying.
    - text: >-
        The protection, in other words, came from the very ease with which the thing could be
        broken.
      rationale: >-
        It resolves the opening: fragility was the source of the security.
  oddSentence: >-
    Red was the usual colour for business, while black warned the reader that the letter brought
    news of a death.
  explanation: >-
    A seal protected a letter by showing whether it had been opened, so its fragility was the point.
    The colour of the wax also told the reader something, but ==it signalled the kind of news, not
    tampering==, and it has no part in an argument about security.

- id: q_odd_sentence_0011
  difficulty: easy
  skill: different_aspect
  sentences:
    - text: >-
        The owner of a low historic building in New York may be forbidden to add the floors that the
        plot would otherwise allow.
      rationale: >-
        It introduces the owner and the floors that cannot be built.
    - text: >-
        The city softens the blow by letting her sell that unused height to a neighbour.
      rationale: >-
        “The blow” is the ban, and the sale is the compensation.
    - text: >-
        The buyer stacks it on top of his own allowance and puts up a taller tower.
      rationale: >-
        It follows the unused height to its purchaser.
    - text: >-
        He gains extra storeys, she gains money for repairs, and the old building stays as it was.
      rationale: >-
        It totals the results of the deal for both parties.
  oddSentence: >-
    Such towers sway in a strong wind, and some carry a huge weight near the top to steady the
    building.
  explanation: >-
    The paragraph describes a bargain in which unused height is sold so that an old building can be
    preserved. “Such towers” does connect with one word, but swaying in the wind is ==an engineering
    matter, not part of the deal==, and it would separate the buyer from “He gains”.

- id: q_odd_sentence_0012
  difficulty: medium
  skill: different_aspect
  sentences:
    - text: >-
        Cowrie shells made good money in West Africa largely because they were so hard to obtain
        there.
      rationale: >-
        It names scarcity as the basis of the shells’ value.
    - text: >-
        They had to be carried from the Indian Ocean by a long chain of traders, which kept the
        supply in check.
      rationale: >-
        It explains why the shells were scarce.
    - text: >-
        That restraint vanished when European ships began landing them by the tonne.
      rationale: >-
        “That restraint” is the slow supply, which bulk shipping removed.
    - text: >-
        Their value sank until, for a large purchase, the porters could cost more than the load was
        worth.
      rationale: >-
        It shows the result of losing the scarcity described at the start.
  oddSentence: >-
    Buyers in the markets counted them out in fives, or bought them ready threaded on strings of
    forty.
  explanation: >-
    The paragraph follows ==the link between scarcity and value==: cowries were prized while the
    supply was slow and lost their worth when ships brought them in bulk. How they were counted and
    strung is a detail of daily use that explains neither the rise nor the fall.

- id: q_odd_sentence_0013
  difficulty: hard
  skill: mismatched_remedy
  sentences:
    - text: >-
        The first person to own a telephone had nobody to ring, and could be forgiven for wondering
        why he had bought it.
      rationale: >-
        It introduces the predicament that the shops are then said to share.
    - text: >-
        Grocers who installed the earliest scanners were in much the same position, since few
        packets yet carried a barcode.
      rationale: >-
        “The same position” applies the telephone comparison to the shops.
    - text: >-
        Manufacturers, for their part, saw no reason to print something that hardly any shop could
        read.
      rationale: >-
        It gives the other half of the standoff.
    - text: >-
        Each side might have waited indefinitely had the big chains not begun ordering their
        suppliers to go first.
      rationale: >-
        “Each side” means grocers and manufacturers, and the order ends their waiting.
  oddSentence: >-
    To win over suspicious customers, some grocers had to go on marking prices on the packets as
    well.
  explanation: >-
    The obstacle is that a barcode is ==useful to one party only when the other has adopted it==,
    like the first telephone. Marking prices on packets is also a response to early resistance, but
    from customers, a third party with a different worry. It leaves the standoff untouched.

- id: q_odd_sentence_0014
  difficulty: medium
  skill: different_aspect
  sentences:
    - text: >-
        A popular story has it that medieval cooks in Europe used pepper to hide the taste of rotten
        meat.
      rationale: >-
        It reports the popular story under examination.
    - text: >-
        The idea runs into difficulty as soon as one looks at what the two things cost.
      rationale: >-
        It announces the objection, which is about prices.
    - text: >-
        A spice carried all the way from Kerala was far dearer than a freshly killed chicken or pig.
      rationale: >-
        It makes the price comparison just promised.
    - text: >-
        Any household able to afford the disguise could therefore have afforded not to need it.
      rationale: >-
        It draws the conclusion that the rich could simply buy fresh meat.
  oddSentence: >-
    Since it kept for years, it was sometimes accepted in place of coin for rents and dowries.
  explanation: >-
    The writer tests one story, that pepper disguised bad meat, and rejects it because pepper cost
    more than fresh meat did. Its use for rents also suggests high value, but ==that concerns pepper
    as money==. It would interrupt the comparison of two prices on which the conclusion depends.

- id: q_odd_sentence_0015
  difficulty: easy
  skill: different_aspect
  sentences:
    - text: >-
        In a traditional draper’s shop, nothing had a price until the customer and the assistant had
        haggled over it.
      rationale: >-
        It describes the haggling that fixed prices were to replace.
    - text: >-
        It took years to train someone who could be trusted to conduct these contests.
      rationale: >-
        “These contests” are the haggling, which demanded experienced staff.
    - text: >-
        The first department stores, needing hundreds of assistants at once, could not wait so long.
      rationale: >-
        “So long” refers to the years of training.
    - text: >-
        They marked a fixed price on each article instead, so that a beginner could sell as safely
        as a veteran.
      rationale: >-
        It gives the stores’ way round the shortage of trained hagglers.
  oddSentence: >-
    Their windows, too, were lit until midnight, and customers came from distant towns to look at
    them.
  explanation: >-
    The paragraph explains ==why department stores adopted fixed prices==: haggling needed long
    training, and they had too many assistants to train. The lighted windows are another novelty of
    the same stores, but they have no bearing on prices or staff, and “too” follows nothing similar.

- id: q_odd_sentence_0016
  difficulty: easy
  skill: different_stage
  sentences:
    - text: >-
        An ordinary carrier pigeon cannot be sent to an address, because the only place it knows how
        to find is home.
      rationale: >-
        It states the limitation that shapes the whole system.
    - text: >-
        Anyone hoping for news from a distant town had first to send his own birds there in a
        basket.
      rationale: >-
        It gives the practical consequence of a bird that only flies home.
    - text: >-
        Each of them could bring back one message, and then had to be carted out again.
      rationale: >-
        “Each of them” refers to the birds in the basket.
    - text: >-
        The fastest post of its day thus depended on a steady traffic of slow wagons going the other
        way.
      rationale: >-
        It draws the conclusion from all the carting.
  oddSentence: >-
    After the telegraph took over the news, the birds were kept mainly for racing, and champions
    fetched large sums.
  explanation: >-
    Four sentences explain that pigeons fly only homewards and so had to be carried out by road
    before every message. Racing belongs to ==a later period, after the pigeon post had ended==, and
    says nothing about the one-way journeys that the paragraph is describing.

- id: q_odd_sentence_0017
  difficulty: hard
  skill: different_aspect
  sentences:
    - text: >-
        A speaker in the courts of ancient Athens was timed by a pot of water draining through a
        small hole.
      rationale: >-
        It introduces the water clock and its use in court.
    - text: >-
        Nobody consulted it to learn the hour, about which it had nothing whatever to say.
      rationale: >-
        It rules out the usual purpose of a clock.
    - text: >-
        Its job was that of a knife dividing a cake, to see that one side got no more than the
        other.
      rationale: >-
        The comparison gives the pot’s real purpose, equal shares.
    - text: >-
        It could even run a little fast or slow without harm, provided that it did so for both.
      rationale: >-
        “Both” are the two sides, and the point follows from fairness being the aim.
  oddSentence: >-
    The flow does slacken as such a pot empties, and later inventors went to great trouble to keep
    the level constant.
  explanation: >-
    The court’s pot shared time equally between two speakers, so its accuracy did not matter. The
    cake knife makes exactly that point. Keeping the flow steady seems to follow from “fast or
    slow”, but it belongs to ==the story of clocks that did have to tell the hour==, a purpose the
    paragraph sets aside.

- id: q_odd_sentence_0018
  difficulty: medium
  skill: different_aspect
  sentences:
    - text: >-
        Many an old city has a broad ring road just outside its centre, where land ought to be too
        dear for one.
      rationale: >-
        It poses the puzzle of a wide road on costly land.
    - text: >-
        The space was in fact reserved centuries ago, by people with no interest in traffic.
      rationale: >-
        It says that the road’s space was set aside long ago, and makes us ask by whom.
    - text: >-
        They were military engineers, who wanted a wall with a wide strip of open ground in front of
        it.
      rationale: >-
        It identifies the people and their reason for keeping land empty.
    - text: >-
        When the defences became obsolete, planners inherited a vacant circle exactly where they
        needed it.
      rationale: >-
        It turns the military strip into the ring road and solves the puzzle.
  oddSentence: >-
    The gates in the wall were shut at dusk, and latecomers had to find a bed outside.
  explanation: >-
    The paragraph explains ==where the space for a ring road came from==: land kept clear for
    defence fell vacant when walls became useless. The closing of the gates mentions the same wall,
    but it describes daily life in a fortified town and does nothing to solve the puzzle.

- id: q_odd_sentence_0019
  difficulty: easy
  skill: different_aspect
  sentences:
    - text: >-
        For centuries Western paper was made from linen rags, so its supply depended on how fast
        people wore out their clothes.
      rationale: >-
        It ties the supply of paper to the supply of rags.
    - text: >-
        That was tolerable until newspapers and cheap books multiplied the demand, while shirts
        lasted as long as ever.
      rationale: >-
        It shows demand outrunning that fixed supply.
    - text: >-
        Desperate mills tried straw, thistles and nettles in the search for something more
        plentiful.
      rationale: >-
        It describes the response to the shortage.
    - text: >-
        The hunt ended only in the nineteenth century, when they learnt how to pulp wood.
      rationale: >-
        “The hunt” is the search for a new material, and wood concludes it.
  oddSentence: >-
    Each of the mills marked its paper with a wire design, which can still be seen when old books
    are held to the light.
  explanation: >-
    The thread is ==a shortage of raw material==: rags ran short, mills tried substitutes, and wood
    finally met the need. The wire design, or watermark, concerns how mills identified their paper.
    It shares the setting but neither causes nor relieves the shortage.

- id: q_odd_sentence_0020
  difficulty: hard
  skill: mismatched_conclusion
  sentences:
    - text: >-
        Fire, the great enemy of libraries, has been oddly kind to those of ancient Mesopotamia.
      rationale: >-
        It announces the paradox of a helpful fire.
    - text: >-
        Most of their tablets were merely dried in the sun, and could crumble with damp or be soaked
        and used again.
      rationale: >-
        It explains why ordinary tablets were perishable.
    - text: >-
        An invader who burnt a palace unwittingly baked whatever was on the shelves as hard as
        brick.
      rationale: >-
        It shows how burning preserved the records.
    - text: >-
        We are consequently often best informed about a city in the very year when it was destroyed.
      rationale: >-
        It draws the consequence: the records that were baked are those of the last days.
  oddSentence: >-
    Historians can thus only guess at how many tablets the invader’s fire removed from the libraries
    of the palace.
  explanation: >-
    Here fire preserves: it bakes clay tablets that would otherwise have crumbled or been reused.
    The lament about tablets lost to the invader’s fire would suit a library of paper, but ==it
    makes fire the destroyer again==, so its “thus” follows from nothing in this paragraph.
