- id: q_odd_sentence_0021
  difficulty: easy
  skill: different_stage
  sentences:
    - text: >-
        The figures displayed at Pompeii are often taken for bodies turned to stone, but they are
        made of plaster.
      rationale: >-
        It corrects a common impression and raises the question of how the figures were made.
    - text: >-
        Ash hardened around the victims, who then decayed and left hollows in their exact shape.
      rationale: >-
        It explains how natural moulds came to exist.
    - text: >-
        Excavators learnt to stop digging whenever they struck one of these cavities and to pour the
        wet mixture in.
      rationale: >-
        “These cavities” are the hollows, and the mixture is the plaster.
    - text: >-
        What they lifted out, once it had set, was really the portrait of an empty space.
      rationale: >-
        It finishes the process and says what the figures truly are.
  oddSentence: >-
    The victims had seen little reason to fear the mountain, which had been quiet for centuries.
  explanation: >-
    The paragraph explains ==how the plaster figures were made==: bodies left hollows, and
    excavators filled them. Why the townspeople did not fear the volcano belongs to the time before
    the eruption. It mentions the victims but adds no step to the making of a cast.

- id: q_odd_sentence_0022
  difficulty: hard
  skill: rival_explanation
  sentences:
    - text: >-
        We know what the prehistoric lake villagers of the Alps wove, carved and ate, while their
        neighbours inland have left little but potsherds.
      rationale: >-
        It sets out the unequal evidence that needs interpreting.
    - text: >-
        One might easily conclude from this that the shore was where the more accomplished people
        lived.
      rationale: >-
        It states the inference that the writer means to resist.
    - text: >-
        But an aunt who never throws anything away has not necessarily led a fuller life than her
        tidy sister.
      rationale: >-
        The aunt shows that leaving more behind is not the same as having had more.
    - text: >-
        Waterlogged mud is just such a hoarder, whereas ordinary soil disposes of wood and cloth
        within a few years.
      rationale: >-
        “Such a hoarder” is the aunt, and the mud is the real reason for the contrast.
  oddSentence: >-
    People may have chosen the shore because it gave them fish and easy transport without using up
    good farmland.
  explanation: >-
    The question is why lake villages have left more remains, and the answer is preservation. The
    aunt is needed for “such a hoarder”. Fish and transport answer a neighbouring question, ==why
    people settled there, not why their goods survived==, and the paragraph has no use for that
    answer.

- id: q_odd_sentence_0023
  difficulty: medium
  skill: different_aspect
  sentences:
    - text: >-
        Most clever animals are long-lived and sociable, and learn much of what they know from their
        elders.
      rationale: >-
        It gives the general rule to which the octopus is an exception.
    - text: >-
        The octopus usually lives alone, seldom sees a second birthday and is never taught anything
        by its mother.
      rationale: >-
        It shows the octopus breaking each part of the rule.
    - text: >-
        That it can nevertheless open jars and solve mazes suggests that there is a second road to
        intelligence.
      rationale: >-
        “Nevertheless” sets its skills against its solitary, short life.
    - text: >-
        This one may begin with the loss of a shell, which left a soft animal nothing to rely on but
        its wits.
      rationale: >-
        “This one” is the second road, which the sentence goes on to identify.
  oddSentence: >-
    It has three hearts as well, one of which stops beating whenever the animal swims.
  explanation: >-
    The paragraph asks ==how the octopus became clever without a long, social life==, and suggests
    that losing its shell forced it to. The three hearts are another way in which it is unusual, but
    they have no bearing on intelligence, which is the only oddity under discussion.

- id: q_odd_sentence_0024
  difficulty: easy
  skill: different_viewpoint
  sentences:
    - text: >-
        A termite mound can stand taller than a person, yet none of its builders has any idea of the
        design.
      rationale: >-
        It poses the puzzle of a building without a planner.
    - text: >-
        Each insect merely tends to drop its pellet of mud where others have already dropped theirs.
      rationale: >-
        It gives the simple rule that each builder follows.
    - text: >-
        A chance lump therefore attracts more mud and grows into a pillar, and neighbouring pillars
        meet to form arches.
      rationale: >-
        It shows pillars and arches emerging from the termites’ simple habit.
    - text: >-
        The unfinished building, in effect, issues the instructions for its own completion.
      rationale: >-
        It answers the puzzle by saying where the directions come from.
  oddSentence: >-
    Farmers in some regions break up the mounds and spread the mud on their fields, where it
    improves the crop.
  explanation: >-
    Four sentences explain ==how termites build without a plan==: a simple habit turns lumps into
    pillars and arches. The farmers are interested in the same mud, but as fertiliser. Their use of
    a finished mound tells us nothing about how it was put up.

- id: q_odd_sentence_0025
  difficulty: medium
  skill: mismatched_remedy
  sentences:
    - text: >-
        The monarch butterflies that reach Mexico each autumn have never been there before.
      rationale: >-
        It states the surprising fact that needs explaining.
    - text: >-
        They are several generations removed from the ones that left in spring, so no survivor can
        show them the way.
      rationale: >-
        It rules out learning the route from older butterflies.
    - text: >-
        The bearing must be inherited, and experiments suggest that they hold it by watching the
        sun.
      rationale: >-
        It offers the alternative: an inborn direction and a solar compass.
    - text: >-
        Since that landmark moves all day, they correct for it with a clock located in their
        antennae.
      rationale: >-
        “That landmark” is the sun, and the clock makes it usable as a guide.
  oddSentence: >-
    To help them on the way, gardeners have been planting flowers at which they can stop and feed.
  explanation: >-
    The problem in this paragraph is navigation: how butterflies find a place that they have never
    seen. The gardeners’ flowers also help with the journey, but ==they solve the problem of food,
    not of direction==. Sun and clock together complete the real answer.

- id: q_odd_sentence_0026
  difficulty: hard
  skill: mismatched_conclusion
  sentences:
    - text: >-
        When a body is found in a peat bog, the skin may be so fresh that the finder telephones the
        police.
      rationale: >-
        It establishes how complete the preservation appears.
    - text: >-
        Yet the same acid water that has tanned the outside like leather has often dissolved the
        bones within.
      rationale: >-
        It reveals that the bog destroys as well as preserves.
    - text: >-
        A grave in dry chalk strikes the opposite bargain, surrendering a perfect skeleton and no
        face.
      rationale: >-
        “The opposite bargain” reverses the bog’s keeping of skin and loss of bone.
    - text: >-
        Neither can be called the better archive; it depends on which half of a person one wishes to
        consult.
      rationale: >-
        “Neither” weighs bog against chalk and closes the comparison.
  oddSentence: >-
    Many of the dead had met violent ends, so they may be a poor guide to how ordinary people were
    buried.
  explanation: >-
    The paragraph compares two soils by ==which parts of a body each preserves==. The chalk grave
    seems off the subject, but “Neither” requires it. The violent deaths are also a limit on the
    evidence, though of another kind: they concern who ended up in bogs, not what survived of them.

- id: q_odd_sentence_0027
  difficulty: easy
  skill: different_stage
  sentences:
    - text: >-
        A black hole gives out no light, so it might seem impossible to find one.
      rationale: >-
        It states the difficulty of detecting something invisible.
    - text: >-
        Its gravity, however, works on the neighbours just as that of a visible object would.
      rationale: >-
        It points to a property that can be detected.
    - text: >-
        Astronomers have watched stars at the centre of our galaxy racing around what looks like an
        empty spot.
      rationale: >-
        It gives an observed case of neighbours being pulled.
    - text: >-
        From their speed it follows that the spot holds about four million times the mass of the
        Sun.
      rationale: >-
        It turns the stars’ motion into proof of the hidden object.
  oddSentence: >-
    Smaller ones are born when a heavy star runs out of fuel and collapses under its own gravity.
  explanation: >-
    The paragraph is about ==how an invisible object can be detected==: its gravity moves nearby
    stars, and their speed reveals its mass. The collapsing star explains how black holes form. It
    repeats “star” and “gravity” but does not help anyone to find one.

- id: q_odd_sentence_0028
  difficulty: medium
  skill: different_aspect
  sentences:
    - text: >-
        The tides drag against the turning Earth like a brake, making each century’s days very
        slightly longer than the last’s.
      rationale: >-
        It states the claim that days are lengthening.
    - text: >-
        If that is so, a year in the remote past must have had room for more of them.
      rationale: >-
        It derives a prediction: shorter days mean more days in a year.
    - text: >-
        Corals happen to keep count, laying down a fine ridge daily and a broader band annually.
      rationale: >-
        It introduces a record against which the prediction can be checked.
    - text: >-
        Fossil specimens some 380 million years old duly show about four hundred ridges to the band.
      rationale: >-
        “Duly” reports that the prediction is borne out.
  oddSentence: >-
    The tides are strongest when the Sun and the Moon pull in line, as they do about twice a month.
  explanation: >-
    The paragraph makes a prediction and tests it: if tides slow the Earth, ancient years had more
    days, and fossil corals confirm this. The corals look like a change of subject but are the
    evidence. ==When tides are strongest== has nothing to do with the length of the day.

- id: q_odd_sentence_0029
  difficulty: hard
  skill: mismatched_example
  sentences:
    - text: >-
        Poets who want an emblem of constancy have long reached for the Pole Star.
      rationale: >-
        It introduces the star’s reputation for never changing.
    - text: >-
        Anyone who has watched a spinning top, however, knows that its stem does not stay pointing
        at one spot on the ceiling.
      rationale: >-
        The top supplies the motion that is next attributed to the Earth.
    - text: >-
        Our planet has the same wobble, though a single round takes it some twenty-six thousand
        years.
      rationale: >-
        “The same wobble” transfers the top’s behaviour to the Earth’s axis.
    - text: >-
        The title is therefore only a temporary post, which another star held when the pyramids were
        built.
      rationale: >-
        It concludes that the emblem of constancy itself changes.
  oddSentence: >-
    Nor is it the brightest star in the sky, as many suppose, for more than forty others outshine
    it.
  explanation: >-
    One belief is being corrected, that the Pole Star is permanent, and the spinning top explains
    why it is not. The sentence on brightness also deflates the star, but ==it corrects a different
    belief==. Nothing here concerns how bright it is, and “Nor” has no denial to continue.

- id: q_odd_sentence_0030
  difficulty: easy
  skill: different_aspect
  sentences:
    - text: >-
        The arches that we think of as a Roman aqueduct usually made up a mere fraction of it.
      rationale: >-
        It announces that the famous arches are unrepresentative.
    - text: >-
        For most of its length the water ran in a covered trench, following the contours of the
        hills.
      rationale: >-
        It describes what the larger part was like.
    - text: >-
        Engineers raised it on masonry only where a valley or plain left them no cheaper choice.
      rationale: >-
        It explains when arches were used.
    - text: >-
        Tourists thus admire precisely the stretches that the builders would have liked to avoid.
      rationale: >-
        It draws the irony from arches being a last resort.
  oddSentence: >-
    Because the flow could not be turned off, a city’s fountains had to run all night.
  explanation: >-
    The point is that ==arches were the costly exception== in a channel that mostly ran underground.
    The fountains running all night follow from a different feature of aqueducts, their unstoppable
    flow. That says nothing about arches, trenches or the builders’ choice between them.

- id: q_odd_sentence_0031
  difficulty: medium
  skill: different_stage
  sentences:
    - text: >-
        The idea of easing a load along on rolling balls was sketched centuries before it became
        useful.
      rationale: >-
        It raises the question of why a known idea lay idle.
    - text: >-
        The difficulty is that if one ball is slightly larger than its fellows, it carries nearly
        all the weight and soon cracks.
      rationale: >-
        It names the obstacle, unequal size.
    - text: >-
        No craftsman working by eye could make a set alike enough to share the burden.
      rationale: >-
        It explains why the obstacle could not then be overcome.
    - text: >-
        The invention was useless until a second came along, a machine that could grind spheres
        identically by the thousand.
      rationale: >-
        It ends the delay with the means of making equal balls.
  oddSentence: >-
    Bearing factories later became prime targets for bombers, since hardly any machine of war could
    run without their products.
  explanation: >-
    The paragraph explains ==why ball bearings were so long delayed==: the balls must be identical,
    and only a machine could make them so. The bombing of factories shows how important bearings
    eventually became, which is a later chapter and no part of the delay.

- id: q_odd_sentence_0032
  difficulty: easy
  skill: different_aspect
  sentences:
    - text: >-
        A windmill works properly only when its sails face the wind, which is forever changing
        direction.
      rationale: >-
        It states the problem of a shifting wind.
    - text: >-
        Early millers dealt with this by leaning on a long pole and pushing the whole building
        round.
      rationale: >-
        It gives the first and most laborious solution.
    - text: >-
        Their successors had only to turn the cap, the rest of the tower being fixed.
      rationale: >-
        It gives the second solution, which reduced the effort.
    - text: >-
        Finally even that chore was handed to a small fan at the back, which swung the cap round by
        itself.
      rationale: >-
        “That chore” is turning the cap, now made automatic.
  oddSentence: >-
    Millers also had to keep the stones supplied with grain, since running them empty could strike a
    spark and start a fire.
  explanation: >-
    The sentences trace ==three ways of turning the sails into the wind==, each easier than the
    last. Feeding the stones is another of the miller’s chores, but it guards against fire. Put
    anywhere in the sequence, it breaks the progress from pole to cap to fan.

- id: q_odd_sentence_0033
  difficulty: hard
  skill: rival_explanation
  sentences:
    - text: >-
        In the early 1960s, light sent along a glass fibre faded away within a few dozen metres.
      rationale: >-
        It states the failure that had to be explained.
    - text: >-
        Most engineers took this to be the nature of the material, and looked elsewhere for a way to
        carry messages.
      rationale: >-
        It gives the prevailing diagnosis, that glass itself was at fault.
    - text: >-
        But someone who has only ever seen a muddy pond might equally decide that water is brown.
      rationale: >-
        The pond shows how a contaminant can be mistaken for the substance.
    - text: >-
        Charles Kao argued that the silt in this case was traces of iron, and that without them a
        signal could travel for kilometres.
      rationale: >-
        “The silt” continues the pond comparison and gives the true cause.
  oddSentence: >-
    Light stays inside a fibre, even round a bend, because it is reflected back each time it meets
    the edge of the glass.
  explanation: >-
    The paragraph asks why light faded in early fibres and blames impurities, not glass itself. The
    muddy pond is needed for “the silt”. Reflection explains ==why light does not escape, not why it
    was absorbed==, so it answers a question that the paragraph never asks.

- id: q_odd_sentence_0034
  difficulty: medium
  skill: different_aspect
  sentences:
    - text: >-
        A bronze made by the lost-wax method begins as a wax figure, which is packed in clay and
        then melted out.
      rationale: >-
        It describes the first loss, that of the model.
    - text: >-
        Metal is poured into the space, and when it has cooled the clay has to be smashed to release
        it.
      rationale: >-
        It describes the second loss, that of the mould.
    - text: >-
        By the time the statue appears, then, both of the things that could have produced another
        are gone.
      rationale: >-
        “Both” are the wax figure and the clay mould.
    - text: >-
        A customer who wants a pair must ask the sculptor to start again, and will get cousins
        instead of twins.
      rationale: >-
        It gives the consequence of having nothing to copy from.
  oddSentence: >-
    The sculptor softens or stiffens the wax by varying the resin in it, according to the season.
  explanation: >-
    The steps are told to make one point: ==model and mould are both destroyed, so each bronze is
    unique==. Adjusting the wax with resin is a real step in the craft, but it has nothing to do
    with that point and would interrupt the two losses.

- id: q_odd_sentence_0035
  difficulty: easy
  skill: different_viewpoint
  sentences:
    - text: >-
        The leather figures used in shadow theatre are flat and stiff, yet on the screen they seem
        to swell and breathe.
      rationale: >-
        It poses the contrast between stiff puppets and living shadows.
    - text: >-
        Part of the secret is the oil lamp, whose flame keeps every outline trembling.
      rationale: >-
        It gives the first part of the explanation.
    - text: >-
        The rest lies with the performer, who draws a figure back from the cloth to make it loom and
        blur.
      rationale: >-
        “The rest” supplies the second part.
    - text: >-
        Between them, flame and hand give the shadow a life that its owner entirely lacks.
      rationale: >-
        It joins the two causes and answers the opening.
  oddSentence: >-
    Many performers now earn more by selling leather lampshades to tourists than by staging the old
    plays.
  explanation: >-
    The paragraph explains ==why flat puppets look alive==, giving credit partly to the lamp and
    partly to the performer’s hand. The lampshades involve the same people and material, but they
    concern how puppeteers make a living and not what the audience sees.

- id: q_odd_sentence_0036
  difficulty: hard
  skill: misleading_link
  sentences:
    - text: >-
        A Japanese woodblock print is catalogued under one name, that of the artist who drew the
        design.
      rationale: >-
        It states the convention of crediting one person.
    - text: >-
        Yet his drawing was pasted to the wood and cut to pieces by a carver, and the colours were
        brushed on by a printer.
      rationale: >-
        It shows that two other people made what we see.
    - text: >-
        We are quite used to this in the concert hall, where nobody supposes that the composer is
        making the sound.
      rationale: >-
        “This” is the division between designing a work and carrying it out.
    - text: >-
        The difference is that there the players are named in the programme.
      rationale: >-
        “There” is the concert hall, and the contrast returns to the matter of credit.
  oddSentence: >-
    The wood wore down with use, so collectors pay much more for an early impression than for a late
    one.
  explanation: >-
    The paragraph is about ==credit for a work made by several hands==. The concert hall looks out
    of place, but “there” and “the players” depend on it. Worn blocks also make a print differ from
    the artist’s design, but that sentence is about condition and price, not unnamed craftsmen.

- id: q_odd_sentence_0037
  difficulty: easy
  skill: different_aspect
  sentences:
    - text: >-
        Golf balls were once made smooth, on the reasonable assumption that a smooth object would
        fly best.
      rationale: >-
        It gives the belief in smoothness that the battered balls overturn.
    - text: >-
        Players noticed, however, that their old, battered ones travelled farther than new ones.
      rationale: >-
        It reports the observation that upset the belief.
    - text: >-
        Makers began to supply the damage in advance, hammering a pattern of nicks into the surface.
      rationale: >-
        It shows manufacturers copying the battering.
    - text: >-
        The neat dimples of today are the descendants of those deliberate scars.
      rationale: >-
        “Those deliberate scars” are the nicks, which lead to the modern ball.
  oddSentence: >-
    Players lose so many balls in ponds that divers can make a living by collecting and reselling
    the old ones.
  explanation: >-
    The paragraph tells ==how golf balls came to have dimples==: battered balls flew better, so
    makers roughened them on purpose. The divers also deal in old balls, but their trade has nothing
    to do with a ball’s surface or how it flies.

- id: q_odd_sentence_0038
  difficulty: medium
  skill: different_stage
  sentences:
    - text: >-
        Polo is now thought of as an amusement for the rich, but it began as something nearer to a
        military exercise.
      rationale: >-
        It makes the claim that polo started as training.
    - text: >-
        A rider chasing the ball had to turn at a gallop, steer with one hand and strike accurately
        with the other.
      rationale: >-
        It lists the skills that the game demands.
    - text: >-
        These were exactly the skills that he would need when the stick was replaced by a sword.
      rationale: >-
        It connects the polo rider’s skills with battle.
    - text: >-
        A king who paid for matches was therefore drilling his cavalry, and getting them to enjoy
        it.
      rationale: >-
        It concludes that the game served the army, as first claimed.
  oddSentence: >-
    Tea planters who saw it played by Manipuri riders later founded a club and wrote down rules.
  explanation: >-
    The paragraph argues that ==polo began as cavalry training==, since game and battle demanded the
    same skills. The planters’ club is part of polo’s history too, but it belongs to the spread of
    the modern sport, long after the military purpose that the other four explain.

- id: q_odd_sentence_0039
  difficulty: hard
  skill: mismatched_remedy
  sentences:
    - text: >-
        When thick sponge appeared on table tennis bats in the 1950s, players could suddenly produce
        spin that opponents could not read.
      rationale: >-
        It introduces the innovation and its effect on opponents.
    - text: >-
        It was a splendid way to win, but points now ended in a stroke or two with what looked like
        a beginner’s mistake.
      rationale: >-
        It shows how the gain for players spoiled the spectacle.
    - text: >-
        People will pay to see a conjuror fool them, but not to see him fool somebody else
        invisibly.
      rationale: >-
        The conjuror explains why unseen skill gives spectators nothing.
    - text: >-
        It was partly for the sake of that baffled audience that officials put a limit on the
        thickness.
      rationale: >-
        “That baffled audience” takes up the paying spectators, and the limit answers their problem.
  oddSentence: >-
    The best defence was to listen, since different surfaces made different sounds when they struck
    the ball.
  explanation: >-
    The paragraph moves from a winning bat to ==the harm it did to the game as a spectacle==, and
    then to a rule. The conjuror introduces the audience. Listening to the bat is a remedy for the
    opponent’s difficulty, whereas the problem being solved is the spectator’s.

- id: q_odd_sentence_0040
  difficulty: medium
  skill: different_aspect
  sentences:
    - text: >-
        In a radio play, a character who stops speaking soon ceases to exist.
      rationale: >-
        It states the peculiar problem of drama without sight.
    - text: >-
        Listeners forget that he is in the room, and are startled when he pipes up five minutes
        later.
      rationale: >-
        It explains what ceasing to exist means for the audience.
    - text: >-
        Writers therefore give him an occasional cough or murmur of agreement, simply to keep him
        alive.
      rationale: >-
        The coughs and murmurs are the writers’ way of keeping a silent character present.
    - text: >-
        When even that becomes tiresome, they find him an errand and let us hear the door close.
      rationale: >-
        “Even that” is the coughing, and the errand is the last resort.
  oddSentence: >-
    Listeners will happily supply a palace or a battlefield, so writers need never worry about the
    cost of scenery.
  explanation: >-
    The paragraph deals with one drawback of radio, ==keeping a silent character present==, and
    gives two ways of handling it. Free scenery also comes from the audience’s being unable to see,
    but it is an advantage, and has no connection with the forgotten man in the room.

- id: q_odd_sentence_0041
  difficulty: easy
  skill: different_stage
  sentences:
    - text: >-
        Newsreel cameras were so heavy and slow to set up that they rarely arrived in time for
        anything unexpected.
      rationale: >-
        It gives the technical limit behind the rest.
    - text: >-
        Editors came to rely on events that were announced well beforehand, such as parades, races
        and ship launches.
      rationale: >-
        It shows how slow cameras led editors to scheduled events.
    - text: >-
        Week after week, these made up most of what cinema audiences were shown of the world.
      rationale: >-
        “These” are the scheduled events.
    - text: >-
        Anyone who judged the period from such films alone would think that it had gone almost
        entirely according to plan.
      rationale: >-
        It draws the consequence of filming only what was arranged.
  oddSentence: >-
    Television finally killed them off by bringing the same events into the home on the day they
    happened.
  explanation: >-
    The chain runs from ==heavy cameras to a diet of scheduled events== and a falsely orderly
    picture of the age. Television explains why newsreels disappeared, which is a later stage of
    their story and unrelated to what they chose to film.

- id: q_odd_sentence_0042
  difficulty: hard
  skill: different_aspect
  sentences:
    - text: >-
        In one panel of a comic strip a man raises a vase, and in the next there are fragments on
        the floor.
      rationale: >-
        It gives the example on which the argument is built.
    - text: >-
        Every reader will swear that he smashed it, although the artist has drawn no such thing.
      rationale: >-
        It points out that the action itself is never shown.
    - text: >-
        The deed was done in the thin white gap between the pictures, and only one person was there
        to do it.
      rationale: >-
        It locates the missing action and hints at who supplies it.
    - text: >-
        Whoever follows a strip is thus less a witness than an accomplice.
      rationale: >-
        It names that person, the reader, and completes the thought.
  oddSentence: >-
    An artist can also slow the reader down by widening a panel, so that a single moment seems to
    last.
  explanation: >-
    The paragraph argues that ==readers themselves supply the action between panels==. The sentence
    about a witness and an accomplice sounds as if it came from a law report, but it is the
    conclusion. Widening a panel is something that the artist does to control pace, a separate
    technique.

- id: q_odd_sentence_0043
  difficulty: medium
  skill: different_viewpoint
  sentences:
    - text: >-
        Children who train for years on the abacus are eventually told to put it away.
      rationale: >-
        It introduces the stage at which the instrument is removed.
    - text: >-
        They go on calculating at the same speed, moving the beads of a frame that they only
        imagine.
      rationale: >-
        It says how they manage without it.
    - text: >-
        The giveaway is their fingers, which twitch in the air as though the thing were still there.
      rationale: >-
        It gives the visible evidence of the imagined frame.
    - text: >-
        Make them tap out an unrelated rhythm with those fingers, and their answers often begin to
        go wrong.
      rationale: >-
        Errors caused by tapping confirm that the fingers are working an imagined frame.
  oddSentence: >-
    Parents often enrol them hoping that it will improve their marks in other subjects.
  explanation: >-
    The paragraph shows that ==trained children calculate on an imaginary abacus==, with their
    fingers as the evidence. The parents’ hopes explain why children join such classes. That is
    another person’s view of the training and says nothing about what goes on in the child’s head.

- id: q_odd_sentence_0044
  difficulty: easy
  skill: shifted_meaning
  sentences:
    - text: >-
        When Friedrich Froebel named his school for small children a kindergarten, he meant the
        comparison seriously.
      rationale: >-
        It introduces the name and says that it expresses an idea.
    - text: >-
        Most teachers of his day thought of a pupil as clay, to be pressed into whatever shape was
        required.
      rationale: >-
        It gives the older view that he opposed.
    - text: >-
        He saw a seedling instead, whose natural form would unfold in the right conditions.
      rationale: >-
        “Instead” sets his image against the clay.
    - text: >-
        The adult’s task was accordingly to provide those conditions and, like any good gardener, to
        refrain from tugging.
      rationale: >-
        It draws out what the comparison means for teaching.
  oddSentence: >-
    A garden attached to a city school today may supply part of the vegetables for the pupils’
    lunch.
  explanation: >-
    In this paragraph ==the garden is a metaphor== for letting children develop naturally, in
    contrast with moulding them like clay. The sentence about lunch uses “garden” literally, for a
    vegetable plot, and has nothing to say about Froebel’s idea of teaching.

- id: q_odd_sentence_0045
  difficulty: hard
  skill: mismatched_conclusion
  sentences:
    - text: >-
        Earlier encyclopaedias were arranged by theme, descending from the heavens to the humblest
        stones.
      rationale: >-
        It describes the arrangement that the alphabet replaced.
    - text: >-
        To find anything in one, a reader had to share the compiler’s opinion of where it stood in
        the scheme of things.
      rationale: >-
        It shows that a thematic order imposes a view of the world.
    - text: >-
        A queue, by contrast, implies nothing about the merits of the people standing in it.
      rationale: >-
        The queue illustrates an order that carries no judgement.
    - text: >-
        Alphabetical order brought the same indifference to knowledge, and the emperor now had to
        wait behind the earthworm.
      rationale: >-
        “The same indifference” carries the queue’s quality over to the new arrangement.
  oddSentence: >-
    Since the volumes came out over many years, the early letters were often out of date before the
    last had been printed.
  explanation: >-
    The contrast is between ==an order that ranks things and one that does not==. The queue is
    essential, since “the same indifference” refers to it. Early volumes going out of date is a
    practical result of publishing alphabetically, but the paragraph is about what an arrangement
    implies.

- id: q_odd_sentence_0046
  difficulty: easy
  skill: different_stage
  sentences:
    - text: >-
        On the island of La Gomera, two shepherds within sight of each other may be an hour’s walk
        apart.
      rationale: >-
        It sets up the problem of distance.
    - text: >-
        A shout loses its shape long before it has crossed the ravine between them.
      rationale: >-
        It explains why the ordinary voice will not do.
    - text: >-
        The islanders needed some way of talking that would survive the journey, and they found it
        in their own lips and fingers.
      rationale: >-
        It states the need and hints at the solution without naming it.
    - text: >-
        They turned their sentences into whistles, which can still be understood a few kilometres
        away.
      rationale: >-
        It names the solution that lips and fingers provided.
  oddSentence: >-
    Shepherds are now so few on the island that most children meet its old customs only at school.
  explanation: >-
    The paragraph explains ==why a whistled language arose==: ravines made walking slow and shouting
    useless, so the islanders whistled instead. The scarcity of shepherds today belongs to a later
    story about traditions in decline. It is neither part of the problem of distance nor part of its
    solution.

- id: q_odd_sentence_0047
  difficulty: medium
  skill: rival_explanation
  sentences:
    - text: >-
        A full stop after the last word of a text message can strike a young reader as cold or even
        angry.
      rationale: >-
        It states the puzzle of a full stop that seems unfriendly.
    - text: >-
        The reason is that the edge of the message already shows where the sentence ends.
      rationale: >-
        It begins the explanation: the mark’s usual work is already done.
    - text: >-
        A mark that is no longer needed for its old job is assumed to have been put there for some
        other purpose.
      rationale: >-
        It gives the principle that turns redundancy into meaning.
    - text: >-
        And the likeliest purpose, for a sign that has always meant finality, is to say that the
        conversation is over.
      rationale: >-
        It identifies that other purpose and so accounts for the coldness.
  oddSentence: >-
    The exclamation mark has meanwhile become so common in messages that it takes three to show any
    real excitement.
  explanation: >-
    Each step explains ==why a full stop seems unfriendly in a message==: it is unnecessary, so it
    must mean something, and what it means is finality. The exclamation mark has changed too, but
    through overuse. It is a separate case with a separate cause.

- id: q_odd_sentence_0048
  difficulty: hard
  skill: mismatched_example
  sentences:
    - text: >-
        Inventors have patented scores of improvements on the ordinary paper clip, and many of them
        really are improvements.
      rationale: >-
        It sets up the puzzle of better designs that did not catch on.
    - text: >-
        One grips a thicker pile, another does not tangle in the box, and a third goes on from
        either end.
      rationale: >-
        It lists the real merits of the rivals.
    - text: >-
        But nobody crosses town to consult a specialist about a very slight itch.
      rationale: >-
        The itch shows that a trivial complaint does not move people to act.
    - text: >-
        The faults of the familiar design are of that order, too small to be worth the trouble of
        seeking a cure.
      rationale: >-
        “Of that order” and “a cure” apply the itch to the clip and solve the puzzle.
  oddSentence: >-
    The familiar design is often credited to a Norwegian inventor, although the clip he patented was
    a different and poorer one.
  explanation: >-
    The paragraph explains ==why better clips fail to displace the usual one==: its faults are too
    minor to act on, like a slight itch. The Norwegian patent shares the words about inventors and
    designs, but it concerns who deserves credit, and a poorer clip cannot illustrate neglected
    improvements.

- id: q_odd_sentence_0049
  difficulty: medium
  skill: different_stage
  sentences:
    - text: >-
        Consultants who studied the first office photocopier predicted that only a few thousand
        would ever be needed.
      rationale: >-
        It reports the forecast that proved wrong.
    - text: >-
        They had counted the carbon copies that typists were making and asked how many a costly
        machine could replace.
      rationale: >-
        It explains how the forecast was reached.
    - text: >-
        But carbon paper could be used only by the person who wrote a document, at the moment of
        writing it.
      rationale: >-
        It identifies the limit of the thing that they measured.
    - text: >-
        The real demand came from everyone who received one, and that had never shown up in any
        count.
      rationale: >-
        It reveals the market that the method missed.
  oddSentence: >-
    Early models scorched the paper so often that they were supplied with a small fire extinguisher.
  explanation: >-
    The paragraph explains ==why a forecast of demand was wrong==: it counted copies made by writers
    and missed those wanted by recipients. Scorched paper might seem another ground for pessimism,
    but it played no part in the consultants’ reasoning or in their mistake.

- id: q_odd_sentence_0050
  difficulty: easy
  skill: different_aspect
  sentences:
    - text: >-
        In the old counting house, the kind of chair a person had was a reliable guide to his rank.
      rationale: >-
        It states that seating showed status.
    - text: >-
        Junior clerks perched on stools, while their supervisor was allowed a back to lean on.
      rationale: >-
        It gives the two lowest steps of the scale.
    - text: >-
        Only the manager’s seat could swivel, since only he was expected to look at anything besides
        a ledger.
      rationale: >-
        The manager’s swivel seat completes the ranking of chairs.
    - text: >-
        A visitor could thus tell whom to address without a word of introduction.
      rationale: >-
        It shows the practical result of so clear a ranking.
  oddSentence: >-
    Doctors now advise getting up every half hour, however well the seat may support the back.
  explanation: >-
    The paragraph is about ==chairs as signs of rank==, rising from the clerk’s stool to the
    manager’s swivel seat. The doctors’ advice mentions seats and backs, but it concerns health in
    the present day and has nothing to do with status.
