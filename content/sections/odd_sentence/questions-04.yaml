- id: q_odd_sentence_0081
  difficulty: medium
  skill: different_viewpoint
  sentences:
    - text: >-
        Visitors to Pompeii often imagine that the unexcavated part of the town has been left for
        lack of money.
      rationale: >-
        It gives the common explanation for the undug area.
    - text: >-
        The archaeologists who run the site have two better reasons for leaving it underground.
      rationale: >-
        It sets aside lack of money and promises two better reasons.
    - text: >-
        A painted wall that has lasted two thousand years in the ash begins to fade from the day it
        is uncovered.
      rationale: >-
        It gives the first reason, that exposure destroys.
    - text: >-
        Besides, the ground can be dug only once, and their successors will have finer methods to
        bring to it.
      rationale: >-
        It gives the second reason, that later diggers will do better.
  oddSentence: >-
    Local traders, moreover, would welcome anything that persuaded visitors to stay in the town
    overnight.
  explanation: >-
    The paragraph gives ==the archaeologists’ two reasons for not digging==: exposure does damage,
    and future methods will be better. The traders’ wish is introduced with “moreover”, but it is
    another group’s interest and no reason at all for leaving ruins buried.

- id: q_odd_sentence_0082
  difficulty: easy
  skill: different_stage
  sentences:
    - text: >-
        The fishers of Loktak lake build their huts on floating mats of tangled reeds and soil.
      rationale: >-
        It introduces the floating homes.
    - text: >-
        This sounds precarious, but it spares them the chief worry of people who live on the shore.
      rationale: >-
        It claims an advantage without yet naming it.
    - text: >-
        When the monsoon raises the water, a house on the bank can only stand and be flooded.
      rationale: >-
        It names the worry of those on land.
    - text: >-
        A floating one simply goes up with the lake, and comes down again in the dry season.
      rationale: >-
        It shows how the floating hut escapes that worry.
  oddSentence: >-
    The catch is later smoked over a slow fire and taken by canoe to the morning market.
  explanation: >-
    The paragraph explains ==why a floating hut is safer from floods== than a house on the bank.
    Smoking and selling the catch is a stage in the fishers’ working day, and “later” continues a
    sequence of tasks that the other sentences have not started.

- id: q_odd_sentence_0083
  difficulty: hard
  skill: rival_explanation
  sentences:
    - text: >-
        An octopus can match the colour of a rock so well that a diver will look straight past it.
      rationale: >-
        It states the ability that creates the puzzle.
    - text: >-
        Yet its eyes have only one kind of light receptor, and there are two theories of how it
        knows which colour to adopt.
      rationale: >-
        It states the puzzle and promises two answers.
    - text: >-
        One is that the oddly shaped pupil splits light like a prism, so that each hue comes into
        focus separately.
      rationale: >-
        The prism-like pupil is the first of the two promised theories.
    - text: >-
        The other is that we are examining the wrong organ, and that the skin does some seeing of
        its own.
      rationale: >-
        Seeing with the skin is the second of the two promised theories.
  oddSentence: >-
    Either way, the disguise is needed because an animal without a shell is an easy meal.
  explanation: >-
    The puzzle is how an apparently colour-blind animal knows which colour to match, and two
    theories are offered. “Either way” looks like a neat ending, but the sentence explains ==why the
    octopus hides, not how it sees==, a matter on which neither theory has any bearing.

- id: q_odd_sentence_0084
  difficulty: medium
  skill: misleading_link
  sentences:
    - text: >-
        Certain termites cannot get much nourishment from the wood and dry grass that they collect.
      rationale: >-
        It states the insects’ difficulty.
    - text: >-
        They carry it home instead to a fungus, which breaks it down into something they can eat.
      rationale: >-
        It introduces the partner that solves the difficulty.
    - text: >-
        The fungus in return gets a warm, damp chamber and is weeded of its competitors.
      rationale: >-
        It gives the other side of the exchange.
    - text: >-
        After millions of years of this arrangement, one may wonder which of the two is keeping the
        other.
      rationale: >-
        It reflects on the mutual dependence just described.
  oddSentence: >-
    The damage is all the worse because a beam can be hollowed out while its surface looks perfectly
    sound.
  explanation: >-
    The paragraph describes ==a partnership between termites and a fungus==. The sentence about the
    beam seems to follow from the collecting of wood, but “The damage” assumes that harm to
    buildings is under discussion. It would also separate the collected wood from “They carry it
    home”.

- id: q_odd_sentence_0085
  difficulty: easy
  skill: different_aspect
  sentences:
    - text: >-
        Most butterflies would be safer if they were hard to see, but the monarch is a brilliant
        orange.
      rationale: >-
        It poses the puzzle of a conspicuous insect.
    - text: >-
        It can afford the display because, as a caterpillar, it stored up poisons from the plants
        that it ate.
      rationale: >-
        It explains what protects the butterfly.
    - text: >-
        A young bird that swallows one is violently sick, and remembers the experience.
      rationale: >-
        It shows the poison teaching a predator.
    - text: >-
        From then on, the brighter the wings, the sooner that bird knows to leave them alone.
      rationale: >-
        It explains why being visible is an advantage.
  oddSentence: >-
    In winter they gather so thickly on fir trees that the branches bend under their weight.
  explanation: >-
    The paragraph explains ==why bright colour protects the monarch==: it is poisonous, and birds
    learn the warning. The winter gatherings are another striking sight, but they belong to an
    account of migration and play no part in the lesson that a bird learns.

- id: q_odd_sentence_0086
  difficulty: hard
  skill: mismatched_remedy
  sentences:
    - text: >-
        A bog stores carbon only because it is too wet for dead plants to rot.
      rationale: >-
        It gives the condition on which the store depends.
    - text: >-
        Well-meaning schemes to plant trees on such land begin by digging ditches, since saplings
        will not grow in a swamp.
      rationale: >-
        It introduces the ditches that dry out the bog.
    - text: >-
        Air then reaches peat that has been sealed for thousands of years, and it may give off more
        than the timber ever absorbs.
      rationale: >-
        It shows the ditches releasing the carbon that the trees were meant to save.
    - text: >-
        The greenest thing to do with these plantations is often to fell them and block the drains.
      rationale: >-
        It gives the remedy that restores the wetness.
  oddSentence: >-
    The sensible course is thus to plant a mixture of trees, so that no single disease can wipe out
    the whole store of carbon.
  explanation: >-
    The harm in this paragraph comes from draining a bog, so the cure must make it wet again. A
    mixture of trees is sound advice ==against disease, a risk that is never mentioned==, and would
    need the same ditches. Felling trees sounds wrong but is what the argument supports.

- id: q_odd_sentence_0087
  difficulty: medium
  skill: opposite_stance
  sentences:
    - text: >-
        Black holes have a reputation as cosmic vacuum cleaners, sucking in everything for a vast
        distance around.
      rationale: >-
        It states the vacuum-cleaner image that the rest corrects.
    - text: >-
        In truth their pull, from afar, is no stronger than that of any other object of the same
        mass.
      rationale: >-
        It corrects the image with a general principle.
    - text: >-
        If the Sun were replaced tonight by one of equal mass, we should certainly have plenty to
        worry about.
      rationale: >-
        It sets up a test case and hints at a twist.
    - text: >-
        Being dragged in would not be among our troubles, for the Earth would keep to exactly the
        same orbit.
      rationale: >-
        It completes the test case and confirms the principle.
  oddSentence: >-
    Their appetite is such that the largest have swallowed the equivalent of billions of stars like
    the Sun.
  explanation: >-
    The writer is deflating the idea that black holes suck in everything around them. The sentence
    about their appetite may be true, but ==it builds up the very reputation being cut down==. The
    imagined swap of the Sun needs both of its sentences to make the point.

- id: q_odd_sentence_0088
  difficulty: easy
  skill: mismatched_example
  sentences:
    - text: >-
        Unlike wind and sunshine, the tides can be predicted many years ahead.
      rationale: >-
        It names the special merit of tidal power.
    - text: >-
        That is worth a great deal to the people who run an electricity grid.
      rationale: >-
        It says that grid operators are the ones who value predictability.
    - text: >-
        They can cope with a power station that stops four times a day, provided that they know
        exactly when.
      rationale: >-
        It explains that interruptions matter little if foreseen.
    - text: >-
        What costs them money is keeping a spare one running in case the weather changes its mind.
      rationale: >-
        It gives the cost of unpredictable sources, which tides avoid.
  oddSentence: >-
    Salt water, for example, corrodes a turbine quickly, and divers are needed for even a small
    repair.
  explanation: >-
    The paragraph is about ==the value of being predictable==. Corrosion is offered as an example,
    but it illustrates the difficulty of keeping machines in the sea, a claim that no other sentence
    makes. The cost mentioned here is that of unreliable weather.

- id: q_odd_sentence_0089
  difficulty: hard
  skill: misleading_link
  sentences:
    - text: >-
        A sailor north of the equator could find his latitude simply by measuring the height of the
        Pole Star.
      rationale: >-
        It gives the one thing that the sailor could measure.
    - text: >-
        About his position east or west, the sky told him nothing that he could easily use.
      rationale: >-
        It names the sailor’s blind spot, his position east or west.
    - text: >-
        Prudent captains therefore did not aim straight for an island, since on missing it they
        would not know which way to turn.
      rationale: >-
        It shows the danger of not knowing one’s position east or west.
    - text: >-
        They aimed well to one side, waited until the star stood at the right height, and then ran
        along that line.
      rationale: >-
        It gives the method that uses the known to make up for the unknown.
  oddSentence: >-
    This uncertainty grew as they neared the equator, where the star sinks into the haze and its
    height is hard to measure.
  explanation: >-
    The paragraph explains why captains aimed off: they knew their latitude but not their position
    east or west. “This uncertainty” seems to mean that ignorance, yet ==a star lost in haze makes
    latitude uncertain==, the one thing that the paragraph treats as known.

- id: q_odd_sentence_0090
  difficulty: medium
  skill: different_stage
  sentences:
    - text: >-
        An aqueduct fed by limestone springs slowly choked itself with a crust of mineral deposits.
      rationale: >-
        It introduces the mineral crust that becomes a record.
    - text: >-
        Maintenance gangs had to chip this away every few years, leaving tool marks that the next
        layer covered.
      rationale: >-
        It explains how cleaning left a trace.
    - text: >-
        By slicing through the crust, researchers can now count the cleanings much as they would
        count tree rings.
      rationale: >-
        It shows the traces being read as a record.
    - text: >-
        Where the marks stop and the layers go on, they have found the moment when a city ceased to
        look after itself.
      rationale: >-
        It gives the discovery that the record allows.
  oddSentence: >-
    Before any digging began, surveyors would judge a spring by the health of the people who drank
    from it.
  explanation: >-
    The paragraph shows how ==mineral crust became a record of maintenance and neglect==. Judging a
    spring belongs to the planning of an aqueduct, before there was any channel to choke. The word
    “spring” links it to the opening, but nothing takes up the drinkers’ health.

- id: q_odd_sentence_0091
  difficulty: easy
  skill: mismatched_remedy
  sentences:
    - text: >-
        Machinery that is shipped a long way sometimes arrives with its bearings ruined, though it
        has never been switched on.
      rationale: >-
        It presents the puzzle of damage without use.
    - text: >-
        The cause is the vibration of the journey, which rubs each stationary ball against the same
        spot until it makes a dent.
      rationale: >-
        It traces the ruined bearings to vibration while they stand still.
    - text: >-
        A running machine escapes this, because its balls keep moving and spread the grease as they
        go.
      rationale: >-
        It explains why use is less harmful than standing still.
    - text: >-
        Careful shippers therefore have the shafts turned by hand every few days along the way.
      rationale: >-
        It gives the remedy that imitates running.
  oddSentence: >-
    A rubber seal on each side is usually enough to keep out the dust of a cement works.
  explanation: >-
    The damage described comes from ==vibration while the balls stand still==, and turning the
    shafts prevents it. A rubber seal protects bearings too, but against dust in a factory, which is
    a different hazard from the one met on the journey.

- id: q_odd_sentence_0092
  difficulty: hard
  skill: mismatched_conclusion
  sentences:
    - text: >-
        The windmills of Holland drained the marshes so well that the peaty ground dried out and
        shrank.
      rationale: >-
        It gives the first effect of drainage.
    - text: >-
        Fields that had sunk in this way flooded more readily than before, and called for more
        powerful pumping.
      rationale: >-
        It shows the cure renewing the problem.
    - text: >-
        That dried them further, with a result that the reader can by now predict.
      rationale: >-
        It shows stronger pumping making the land sink once more.
    - text: >-
        Much of the country lies below the sea today not in spite of its drainage but because of it.
      rationale: >-
        It states where the cycle has led.
  oddSentence: >-
    It was thus the unreliability of the wind, more than any lack of power, that led to the use of
    steam for pumping.
  explanation: >-
    The paragraph describes a vicious circle: pumping makes land sink, which demands more pumping.
    The sentence about steam seems to continue “more powerful pumping”, but ==its “thus” draws a
    conclusion about unreliable wind==, of which nothing has been said. The mills’ fault here was
    working too well.

- id: q_odd_sentence_0093
  difficulty: medium
  skill: rival_explanation
  sentences:
    - text: >-
        When an undersea cable fails, the public likes to blame sharks or spies.
      rationale: >-
        Sharks and spies are the exciting explanations that the duller story replaces.
    - text: >-
        The repair crews who haul up the broken ends tell a duller story.
      rationale: >-
        The repair crews introduce the ordinary cause that replaces sharks and spies.
    - text: >-
        Most breaks occur in shallow water near busy coasts, and for a simple reason.
      rationale: >-
        It gives the clue of where the breaks happen.
    - text: >-
        That is where trawlers drag their nets and ships let go their anchors.
      rationale: >-
        Nets and anchors explain why the breaks occur near busy coasts.
  oddSentence: >-
    The reason so few users notice is that their messages are instantly sent round by another cable.
  explanation: >-
    The paragraph asks ==what breaks undersea cables== and answers that fishing gear and anchors do.
    The sentence about rerouting also offers a reason, but for something else, why failures pass
    unnoticed. It cannot be the reason that breaks cluster in shallow water.

- id: q_odd_sentence_0094
  difficulty: easy
  skill: different_viewpoint
  sentences:
    - text: >-
        So few ancient Greek bronzes survive that it is easy to think the Greeks preferred marble.
      rationale: >-
        It introduces the scarcity and the false impression that it gives.
    - text: >-
        In fact they cast thousands, but a metal statue was always worth melting down for coins or
        weapons.
      rationale: >-
        It explains where the bronzes went.
    - text: >-
        Many of the finest that remain owe their escape to what seemed at the time a disaster.
      rationale: >-
        It announces an unexpected means of survival.
    - text: >-
        They went down in shipwrecks, and lay beyond the reach of the furnace until our own day.
      rationale: >-
        It names the disaster that saved them.
  oddSentence: >-
    The sculptors themselves liked the material because it let a figure stretch out an arm without a
    prop.
  explanation: >-
    The paragraph explains ==why so few bronzes survive and how some escaped==. The sculptors’
    liking for the metal gives the maker’s view of its merits. It has nothing to do with melting or
    survival, and would separate the lost statues from those that remain.

- id: q_odd_sentence_0095
  difficulty: hard
  skill: different_viewpoint
  sentences:
    - text: >-
        A shadow puppeteer in Java is expected both to preserve an ancient epic and to comment on
        the week’s news.
      rationale: >-
        It sets two demands that seem to conflict.
    - text: >-
        He manages it by keeping, in effect, two casts, only one of which knows what year it is.
      rationale: >-
        It announces the solution, two sets of characters.
    - text: >-
        The princes speak an antique language and say much what they have always said.
      rationale: >-
        It describes the cast that preserves the epic.
    - text: >-
        Their servants, while pretending to translate, slip in the price of rice and the conduct of
        the headman.
      rationale: >-
        It describes the cast that handles the news.
  oddSentence: >-
    Younger spectators, who cannot follow the old language, tend to drift away until the battles
    begin.
  explanation: >-
    The paragraph explains ==how one performance can be both ancient and topical==: princes keep the
    tradition while servants supply the news. The young spectators seem to follow from the antique
    language, but their boredom is the audience’s problem, and it would split the two casts that
    were promised.

- id: q_odd_sentence_0096
  difficulty: medium
  skill: different_stage
  sentences:
    - text: >-
        In nineteenth-century Japan, a woodblock print cost about as much as a good helping of
        noodles.
      rationale: >-
        It establishes how cheap the prints were at home.
    - text: >-
        People pasted them on screens and threw them out when the actor portrayed went out of
        fashion.
      rationale: >-
        It shows that they were treated as disposable.
    - text: >-
        They were astonished to learn that painters in Paris were collecting these scraps as
        masterpieces.
      rationale: >-
        It introduces the very different foreign valuation.
    - text: >-
        By the time they had come round to the same opinion, many of the best examples had left the
        country.
      rationale: >-
        It gives the cost of the delay in valuing them.
  oddSentence: >-
    Each colour was first cut on a separate block, with a notch to keep the paper in the same
    position.
  explanation: >-
    The paragraph is about ==how the prints were valued at home and abroad==. Cutting a block for
    each colour is a stage in making them, earlier than anything described here, and it explains
    neither their neglect in Japan nor their fame in Paris.

- id: q_odd_sentence_0097
  difficulty: hard
  skill: mismatched_example
  sentences:
    - text: >-
        Every improvement in the golf ball lets a good player hit it a little farther.
      rationale: >-
        It states the advance whose worth is questioned.
    - text: >-
        Since his rivals buy the same ball, he wins no more often than he did.
      rationale: >-
        It shows that the advantage cancels out.
    - text: >-
        Clubs, meanwhile, must buy land and lengthen their courses to keep the game as difficult as
        before.
      rationale: >-
        It adds the cost that does not cancel out.
    - text: >-
        It is like a crowd rising on tiptoe, in which everyone is less comfortable and nobody sees
        any better.
      rationale: >-
        The crowd captures a shared cost with no relative gain.
  oddSentence: >-
    It is like a rising tide, which lifts the humblest boat in the harbour just as far as the
    grandest.
  explanation: >-
    Two comparisons compete, and both describe everyone going up together. The paragraph’s point,
    though, is that ==all pay more and nobody gains==, as with a crowd on tiptoe. The rising tide is
    an image of a benefit shared by all, and leaves out the cost of longer courses.

- id: q_odd_sentence_0098
  difficulty: easy
  skill: different_aspect
  sentences:
    - text: >-
        Polo is one of the very few sports in which it is forbidden to play left-handed.
      rationale: >-
        It states the ban on left-handed play that the rest explains.
    - text: >-
        The rule has nothing to do with tradition and everything to do with horses meeting at speed.
      rationale: >-
        It points to safety as the reason.
    - text: >-
        Two right-handers galloping at the ball from opposite ends pass safely, each keeping it on
        his right.
      rationale: >-
        It shows two right-handers passing safely, ready for the contrast.
    - text: >-
        If one of them held the stick in the other hand, they would be riding along the same line,
        head on.
      rationale: >-
        It shows the collision that the rule prevents.
  oddSentence: >-
    The horses tire so quickly that each player has to bring several to a match.
  explanation: >-
    The paragraph explains ==why polo must be played right-handed==: otherwise two riders would
    collide. The need for spare horses also comes from the speed of the game, but it concerns
    stamina and does nothing to explain the rule about hands.

- id: q_odd_sentence_0099
  difficulty: medium
  skill: misleading_link
  sentences:
    - text: >-
        The rules of table tennis require the two faces of a bat to be of clearly different colours.
      rationale: >-
        It states the two-colour rule that the rest explains.
    - text: >-
        Players had discovered that they could pair a gripping rubber on one side with a slippery
        kind that looked identical.
      rationale: >-
        It describes the trick that led to the rule.
    - text: >-
        By twirling the handle under the table, they could produce opposite spins from the same
        stroke.
      rationale: >-
        It shows how the trick was used.
    - text: >-
        Opponents were reduced to guessing, and the regulation was brought in to give them something
        to go on.
      rationale: >-
        It gives the harm and returns to the rule as its cure.
  oddSentence: >-
    The ball was enlarged for the same purpose, so that television viewers could follow it more
    easily.
  explanation: >-
    The colour rule exists ==so that an opponent can tell which rubber is being used==. The larger
    ball is another change of rule, but “the same purpose” is untrue: it was meant to help viewers,
    whereas the colours stop one player from deceiving another.

- id: q_odd_sentence_0100
  difficulty: hard
  skill: opposite_stance
  sentences:
    - text: >-
        Everyone knows that a radio play about invading Martians sent America into a panic in 1938.
      rationale: >-
        It states the familiar story of a panic, which the survey then undermines.
    - text: >-
        Yet a survey taken that very evening found that only a tiny share of households had been
        listening.
      rationale: >-
        It gives the evidence against a mass panic.
    - text: >-
        Somebody must have had a reason to exaggerate, and the newspapers, which were losing
        advertisers to the new medium, had an excellent one.
      rationale: >-
        It points to the story’s source and hints at a motive.
    - text: >-
        Their tales of fleeing crowds were meant to show that radio was too irresponsible to be
        trusted.
      rationale: >-
        It says what the newspapers stood to gain.
  oddSentence: >-
    The papers were therefore slow to report a panic that showed how large an audience their rival
    had won.
  explanation: >-
    The writer argues that newspapers exaggerated the panic in order to discredit radio. The
    sentence about their being slow to report it draws on the same rivalry, but ==it has them
    playing the story down==, and assumes the large audience that the survey disproves.

- id: q_odd_sentence_0101
  difficulty: easy
  skill: different_stage
  sentences:
    - text: >-
        For many years, the only way to see moving pictures of the news was to go to a cinema.
      rationale: >-
        It gives the setting for newsreels.
    - text: >-
        Because prints were expensive, a single reel was passed from the grand city theatres down to
        smaller and cheaper ones.
      rationale: >-
        It explains how one copy travelled.
    - text: >-
        Each kept it for a few days and paid a little less than the one before.
      rationale: >-
        It shows the reel growing older and cheaper at each cinema.
    - text: >-
        By the time it reached a village hall, the audience might be watching the floods during a
        drought.
      rationale: >-
        It shows how stale the news was at the end.
  oddSentence: >-
    Archives are now racing to copy the reels, since the old film stock decays and can catch fire.
  explanation: >-
    The paragraph follows ==one reel from city to village, growing cheaper and staler==. The work of
    archives belongs to the present day, long after the reels stopped circulating, and concerns
    their preservation, not their slow journey to audiences.

- id: q_odd_sentence_0102
  difficulty: medium
  skill: different_viewpoint
  sentences:
    - text: >-
        The author of a daily comic strip has to write for two readers at once.
      rationale: >-
        It announces the two readers whom “One” and “The other” describe.
    - text: >-
        One has followed the story for years and will be bored by any reminder of it.
      rationale: >-
        It describes the regular reader.
    - text: >-
        The other picked up the paper on a train this morning and has no idea who anybody is.
      rationale: >-
        It describes the newcomer.
    - text: >-
        The first panel must brief the stranger so deftly that the regular does not notice it being
        done.
      rationale: >-
        It shows how both are served together.
  oddSentence: >-
    The editor, for his part, would gladly shrink the strip by a panel to make room for another
    advertisement.
  explanation: >-
    The paragraph is about ==satisfying two kinds of reader==, the regular and the newcomer. The
    editor is a third party with a wish of his own, but only two were announced, and his concern
    with space has nothing to do with knowing the story.

- id: q_odd_sentence_0103
  difficulty: hard
  skill: mismatched_conclusion
  sentences:
    - text: >-
        In a famous contest in Tokyo in 1946, a clerk with an abacus beat a soldier with an electric
        calculator.
      rationale: >-
        It reports the event whose meaning is in question.
    - text: >-
        The result was hailed as proof that the old instrument’s future was secure.
      rationale: >-
        It gives the lesson drawn at the time.
    - text: >-
        But the winner had spent years acquiring his speed, whereas almost anyone could be taught to
        press keys.
      rationale: >-
        It points out what the contest did not measure.
    - text: >-
        Employers were never going to ask which tool was faster in the best hands, only which was
        faster in the cheapest.
      rationale: >-
        It explains why the victory did not save the abacus.
  oddSentence: >-
    The contest shows, then, that a simple tool is often the quicker one to learn as well as to use.
  explanation: >-
    The paragraph argues that the abacus won the contest but was bound to lose the office. The
    sentence beginning “The contest shows” has the form of a moral, but ==it confuses a simple tool
    with an easy one==: here the abacus takes years to learn and the machine very little time.

- id: q_odd_sentence_0104
  difficulty: easy
  skill: mismatched_remedy
  sentences:
    - text: >-
        At the start of every year, a few children at Yazhini’s kindergarten howl when their parents
        leave.
      rationale: >-
        It introduces the problem of parting.
    - text: >-
        Parents are tempted to wait until the child is absorbed in a toy and then slip away.
      rationale: >-
        Slipping away is the parents’ solution, which the teacher rejects.
    - text: >-
        She forbids this, because a child who has once been tricked will never again take his eyes
        off the door.
      rationale: >-
        It explains that slipping away makes a child more anxious.
    - text: >-
        What she asks for instead is a short, cheerful goodbye, said in the same words each morning.
      rationale: >-
        The cheerful goodbye is what she recommends in place of slipping away.
  oddSentence: >-
    Quarrels over a favourite toy are settled with a sand timer, which the children turn over
    themselves.
  explanation: >-
    The problem is ==distress when parents leave==, and the paragraph rejects one remedy and
    recommends another. The sand timer is a remedy too, and mentions a toy, but it deals with
    quarrels between children and has nothing to do with saying goodbye.

- id: q_odd_sentence_0105
  difficulty: medium
  skill: mismatched_conclusion
  sentences:
    - text: >-
        Publishers of reference books have sometimes slipped in an entry about a person who never
        existed.
      rationale: >-
        It introduces the invented entry whose purpose is then explained.
    - text: >-
        The reason is that facts belong to nobody, so a rival who copies them can always claim to
        have done his own research.
      rationale: >-
        It states the publisher’s difficulty, that copied facts can be passed off as research.
    - text: >-
        No amount of research, however, could have led him to an imaginary bandmaster.
      rationale: >-
        It shows why a copier cannot claim to have found the entry by his own research.
    - text: >-
        If the bandmaster turns up in his pages, there is only one place he can have come from.
      rationale: >-
        It completes the proof of copying.
  oddSentence: >-
    Readers would therefore be wise to prefer the latest edition, in which old facts have been
    brought up to date.
  explanation: >-
    The paragraph explains ==how a false entry proves that a rival has copied==. The advice about
    the latest edition says “therefore”, but it follows from facts going stale, which is never
    discussed. A deliberate invention is not an old fact awaiting revision.

- id: q_odd_sentence_0106
  difficulty: hard
  skill: rival_explanation
  sentences:
    - text: >-
        Whistled speech throws away most of what distinguishes one word from another.
      rationale: >-
        It states the loss that makes understanding surprising.
    - text: >-
        Tested on isolated words, even expert listeners make a good many mistakes.
      rationale: >-
        It confirms that the signal alone is often unclear.
    - text: >-
        Out on the hillside they hardly ever do, and the difference is not in their ears.
      rationale: >-
        It sharpens the puzzle and promises an explanation.
    - text: >-
        There are only so many things that a neighbour standing beside a strayed goat is likely to
        be saying.
      rationale: >-
        It supplies the explanation: the situation narrows the possibilities.
  oddSentence: >-
    This is because a whistle packs its energy into a narrow band of pitch, which carries well
    across a hillside.
  explanation: >-
    The puzzle is why listeners understand in real life what they mishear in tests, and the goat
    gives the answer, context. The narrow band of pitch explains ==why a whistle is audible far
    away, not why it is unambiguous==. Distance could hardly make words clearer than in a test.

- id: q_odd_sentence_0107
  difficulty: easy
  skill: different_aspect
  sentences:
    - text: >-
        Ancient Greek books were written without spaces between the words and with hardly any
        punctuation.
      rationale: >-
        It describes the unbroken text.
    - text: >-
        A reader had to work through a passage beforehand, deciding where each phrase ended.
      rationale: >-
        It gives the burden that unbroken text placed on readers.
    - text: >-
        Some kept a record of these decisions by adding small dots of ink above or beside the
        letters.
      rationale: >-
        It shows readers recording their own pauses.
    - text: >-
        The marks that we now expect from the writer thus began as the private notes of the reader.
      rationale: >-
        It draws the conclusion about where punctuation came from.
  oddSentence: >-
    Since a book was a long roll, both hands were needed to hold it open at the right passage.
  explanation: >-
    The paragraph explains ==how punctuation began as readers’ own marks== in unbroken text. Needing
    both hands for a roll is another inconvenience of ancient reading, but it comes from the shape
    of the book and has no connection with pauses or dots.

- id: q_odd_sentence_0108
  difficulty: medium
  skill: mismatched_example
  sentences:
    - text: >-
        Archivists remove the paper clips from every file that they receive, because steel rusts and
        eats into the page.
      rationale: >-
        It introduces the removal of clips, with rust as the reason.
    - text: >-
        In doing so, however, they risk destroying a small but useful piece of evidence.
      rationale: >-
        It warns that removing a clip may destroy evidence.
    - text: >-
        The clip showed that somebody once thought this letter and that receipt belonged together.
      rationale: >-
        It says what a clip is evidence of, a connection between papers.
    - text: >-
        A careful worker therefore puts the same sheets into a paper folder, keeping the connection
        while losing the metal.
      rationale: >-
        It reconciles preservation with the evidence.
  oddSentence: >-
    Sunlight is just as destructive, and can fade the ink of a letter in a single summer.
  explanation: >-
    The paragraph is about ==removing a clip without losing what it tells us==. Sunlight is a second
    example of something that harms documents, but the writer is not listing hazards. Placed after
    the rust, it would leave “In doing so” with no action to refer to.

- id: q_odd_sentence_0109
  difficulty: hard
  skill: misleading_link
  sentences:
    - text: >-
        Before the photocopier, a memorandum could go to only as many people as there were legible
        carbons, perhaps five.
      rationale: >-
        It gives the old limit on circulation.
    - text: >-
        Its author had to decide who really needed to know, and nobody else could be blamed for not
        knowing.
      rationale: >-
        It shows the discipline and the excuse that the limit provided.
    - text: >-
        Once fifty copies were as easy as five, leaving anyone off the list became the riskier
        course.
      rationale: >-
        It shows the incentive reversing when the limit went.
    - text: >-
        So the work of deciding what mattered passed from one sender to fifty recipients.
      rationale: >-
        It concludes that the author’s old task was shifted on to readers.
  oddSentence: >-
    The same risk led some governments to keep their copiers under lock and key, with a register of
    everyone who used them.
  explanation: >-
    The paragraph shows how cheap copies made senders include everyone. “The same risk” seems to
    echo “the riskier course”, but that was the risk of telling too few people. ==Governments that
    locked up copiers feared too many being told==, so the link is only a shared word.

- id: q_odd_sentence_0110
  difficulty: easy
  skill: different_viewpoint
  sentences:
    - text: >-
        Sabyasachi’s firm spent heavily on office chairs that could be adjusted in eleven different
        ways.
      rationale: >-
        It introduces the costly chairs.
    - text: >-
        A year later, it found that nearly all of them were still set exactly as they had left the
        factory.
      rationale: >-
        It reports that the adjustments went unused.
    - text: >-
        The staff were not indifferent to comfort; they were afraid of pulling the wrong lever and
        making things worse.
      rationale: >-
        Fear of the levers explains why the chairs were never adjusted.
    - text: >-
        The next order was for a model with only two levers, and both of them get used.
      rationale: >-
        It gives the solution that follows from the explanation.
  oddSentence: >-
    The cleaners liked the chairs well enough, since anything on wheels is easy to sweep under.
  explanation: >-
    The paragraph explains ==why elaborate chairs went unadjusted and simpler ones did better==. The
    cleaners’ opinion concerns the same furniture, but they neither sit in it nor adjust it, so
    their view adds nothing to the problem of too many levers.
