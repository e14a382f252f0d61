- id: q_odd_sentence_0051
  difficulty: medium
  skill: mismatched_remedy
  sentences:
    - text: >-
        Water alone cannot shift grease from a plate, because the two substances refuse to mix.
      rationale: >-
        It states the problem that soap has to solve.
    - text: >-
        Soap acts as a go-between, thanks to a molecule whose two ends have opposite tastes.
      rationale: >-
        It introduces the two-ended molecule.
    - text: >-
        One end buries itself in the film of oil, and would be content to stay there.
      rationale: >-
        It describes the first end and leaves the other to be accounted for.
    - text: >-
        The other clings to the passing rinse, which drags the whole lot down the drain.
      rationale: >-
        It describes the second end, which removes the grease.
  oddSentence: >-
    Adding a little washing soda solves this, by removing the minerals that would otherwise form a
    scum.
  explanation: >-
    The problem is that grease and water do not mix, and the two ends of the soap molecule solve it.
    Washing soda is also offered as a solution, but ==it cures hard water, a difficulty never raised
    here==. Without the second end, the account of soap would be unfinished.

- id: q_odd_sentence_0052
  difficulty: hard
  skill: mismatched_conclusion
  sentences:
    - text: >-
        Almost any household lock can be opened in a few minutes by someone who has studied the
        craft.
      rationale: >-
        It states the weakness that makes locks look pointless.
    - text: >-
        It may seem odd, then, that insurers are satisfied with such feeble protection.
      rationale: >-
        It turns the weakness of locks into a puzzle about insurers.
    - text: >-
        They know, however, that the people with the patience to learn can generally earn more as
        locksmiths.
      rationale: >-
        It removes the skilled from the list of likely burglars.
    - text: >-
        The door need only defeat the remainder, who come with no skill at all and leave if it does
        not open.
      rationale: >-
        “The remainder” are the unskilled, which explains why a modest lock is enough.
  oddSentence: >-
    Each advance in locks has thus been answered, sooner or later, by an advance in the craft of
    opening them.
  explanation: >-
    The puzzle is why a weak lock is good enough, and the answer is that skilled people seldom
    burgle houses. The sentence about advances sounds like a conclusion, but ==it sums up an arms
    race, and no advance has been described==. The paragraph argues that no such race is necessary.

- id: q_odd_sentence_0053
  difficulty: easy
  skill: different_stage
  sentences:
    - text: >-
        For decades, inventors tried to build a sewing machine that copied the movements of the
        human hand.
      rationale: >-
        It describes the attempt to copy hand sewing, which later has to be abandoned.
    - text: >-
        They kept failing, since a needle that passes right through the cloth must be let go and
        caught on the other side.
      rationale: >-
        It explains why imitation did not work.
    - text: >-
        Success came only when they gave up imitation and made a stitch that no tailor used.
      rationale: >-
        It announces the breakthrough without yet describing it.
    - text: >-
        The needle now merely dipped in and out, leaving a loop for a second thread to lock
        underneath.
      rationale: >-
        It describes the new stitch just announced.
  oddSentence: >-
    Since few families could pay for one outright, the makers began to sell by monthly instalments.
  explanation: >-
    The paragraph tells how the sewing machine was invented: copying the hand failed, and ==a new
    kind of stitch succeeded==. Instalments also overcame an obstacle, but at the later stage of
    selling the machine, which the other sentences never reach.

- id: q_odd_sentence_0054
  difficulty: medium
  skill: different_viewpoint
  sentences:
    - text: >-
        Much of the flavour of chocolate is decided on the farm, during the days when the beans lie
        fermenting in a heap.
      rationale: >-
        It establishes that quality depends on the grower’s work.
    - text: >-
        Yet a grower who is paid by weight alone earns nothing for doing the job well.
      rationale: >-
        It shows that the grower has no reward for fermenting well.
    - text: >-
        Indeed, he has two reasons to cut it short, the first being that he gets his money sooner.
      rationale: >-
        It promises two reasons for haste and gives one.
    - text: >-
        The second is that beans left lying out for a week are an invitation to thieves.
      rationale: >-
        It supplies the second of the promised reasons.
  oddSentence: >-
    Shoppers, for their part, tend to judge the quality of a bar by the percentage printed on its
    wrapper.
  explanation: >-
    The paragraph explains ==why growers hurry the fermentation== on which flavour depends, and
    gives two reasons. The sentence about shoppers moves to the other end of the trade. “For their
    part” suggests a matching motive, but reading a wrapper has no bearing on the grower’s haste.

- id: q_odd_sentence_0055
  difficulty: hard
  skill: mismatched_example
  sentences:
    - text: >-
        Gardeners are so used to praising earthworms that they can scarcely picture a place being
        harmed by them.
      rationale: >-
        It introduces the worm’s good name and hints at an exception.
    - text: >-
        The northern forests of America, though, grew up without any, the native kinds having been
        wiped out by glaciers.
      rationale: >-
        It identifies a place that developed without worms.
    - text: >-
        Seedlings there came to depend on a deep mattress of dead leaves that nothing was eating.
      rationale: >-
        It shows what the absence of worms made possible.
    - text: >-
        Newcomers tipped out of anglers’ bait tins are now removing it, by doing just what earns
        them thanks in a vegetable plot.
      rationale: >-
        It shows the harm, caused by the very habit that gardeners praise.
  oddSentence: >-
    A field that is ploughed too often suffers similarly, as the worms dwindle and the soil grows
    poorer.
  explanation: >-
    The claim is that worms can damage a forest that developed without them. The ploughed field
    looks like a parallel case of a place lacking worms, but there ==the harm comes from their
    absence, not their arrival==. It illustrates the gardener’s usual view, to which this paragraph
    gives an exception.

- id: q_odd_sentence_0056
  difficulty: easy
  skill: different_aspect
  sentences:
    - text: >-
        Date palms are either male or female, and only the females bear fruit.
      rationale: >-
        It gives the fact from which the grower’s problem arises.
    - text: >-
        Left to nature, half an orchard would be taken up by trees that drank precious water and
        yielded nothing.
      rationale: >-
        It shows the cost of having equal numbers of each sex.
    - text: >-
        Growers get round this by keeping just one male for every few dozen females, too few for the
        wind to do the pollinating.
      rationale: >-
        It gives the economy and the new difficulty that it creates.
    - text: >-
        Someone must therefore climb each tree in spring and deliver the pollen by hand.
      rationale: >-
        It resolves the difficulty left by having so few males.
  oddSentence: >-
    The fruit is so rich in sugar that it keeps for months, which made it ideal for desert journeys.
  explanation: >-
    The paragraph explains ==why date palms are pollinated by hand==: growers keep very few
    unproductive males, so the wind is not enough. The keeping quality of dates concerns the fruit’s
    usefulness to travellers and has no link with the sex of the trees.

- id: q_odd_sentence_0057
  difficulty: medium
  skill: mismatched_remedy
  sentences:
    - text: >-
        A train can climb only a gentle slope before its smooth wheels begin to slip on the rails.
      rationale: >-
        It states the limit that hill railways must overcome.
    - text: >-
        The builders of India’s hill lines found two quite different ways round this limit.
      rationale: >-
        It promises the two ways of climbing that Darjeeling and Ooty illustrate.
    - text: >-
        On the way to Darjeeling they made the slope gentler, lengthening the track with loops and
        zigzags.
      rationale: >-
        It gives the first solution, reducing the gradient.
    - text: >-
        Below Ooty they accepted the steepness and laid a toothed rail for the engine to grip.
      rationale: >-
        It gives the second solution, improving the grip.
  oddSentence: >-
    Against the landslips of the monsoon, the only answer has been to keep repair gangs waiting
    along the track.
  explanation: >-
    The problem is wheels slipping on a slope, and ==exactly two solutions are promised==: a longer
    track and a toothed rail. Repair gangs are another answer to another difficulty of hill lines,
    landslips. They do nothing to help a train climb.

- id: q_odd_sentence_0058
  difficulty: hard
  skill: rival_explanation
  sentences:
    - text: >-
        Across much of the Middle East, wheeled vehicles were common in Roman times and rare a
        thousand years later.
      rationale: >-
        It states the change that calls for an explanation.
    - text: >-
        Travellers who noticed the absence tended to put it down to decline, as though people had
        forgotten something.
      rationale: >-
        It blames the missing wheels on forgetfulness, the view that is then rejected.
    - text: >-
        The merchants concerned had forgotten nothing, least of all how to do their sums.
      rationale: >-
        It denies that the wheel was forgotten and points towards cost.
    - text: >-
        A string of camels needed one driver and no road, and the cart simply could not match the
        price.
      rationale: >-
        It supplies the sums, and so the real cause.
  oddSentence: >-
    It was the lorry, in the end, that undercut the caravans and left their drivers without a trade.
  explanation: >-
    The question is why the wheel gave way to the camel, and the answer is cost. The lorry sentence
    uses the same kind of reasoning, but ==it explains the camel’s defeat, not the cart’s==. Put in
    place of the camels’ advantage, it would leave the merchants’ sums unexplained.

- id: q_odd_sentence_0059
  difficulty: easy
  skill: different_stage
  sentences:
    - text: >-
        In the first years after their discovery, X-rays were treated as a harmless amusement.
      rationale: >-
        It states the belief that the rays were harmless, which the burns disprove.
    - text: >-
        People queued at fairs to see the bones of their own hands, and operators demonstrated on
        themselves all day.
      rationale: >-
        It illustrates that carelessness and introduces the operators.
    - text: >-
        It was among these showmen and technicians that the first warning appeared.
      rationale: >-
        It announces the end of the innocence.
    - text: >-
        Their skin developed burns that would not heal, although they had felt no heat at all.
      rationale: >-
        The operators’ burns are the warning that has just been announced.
  oddSentence: >-
    A modern scanner combines hundreds of such pictures, taken from different angles, to show a
    slice through the body.
  explanation: >-
    The paragraph runs from ==careless early use to the first sign of danger==, the operators’
    burns. The modern scanner belongs to a much later stage and concerns better pictures, not
    safety. It cannot replace the burns, because the warning would then go unexplained.

- id: q_odd_sentence_0060
  difficulty: hard
  skill: mismatched_conclusion
  sentences:
    - text: >-
        Designers of artificial hands long assumed that the best one would be the one least likely
        to be noticed.
      rationale: >-
        It gives the assumption that lifelike is best.
    - text: >-
        Yet many wearers found that a nearly convincing imitation made for an awkward moment when a
        stranger discovered the truth.
      rationale: >-
        It shows that disguise has a social cost.
    - text: >-
        A frankly mechanical limb, in bright blue or bare metal, has no such secret to give away.
      rationale: >-
        It presents the alternative that avoids the discovery.
    - text: >-
        Those who choose one often report that they are looked at more and embarrassed less.
      rationale: >-
        It gives the result, which overturns the designers’ assumption.
  oddSentence: >-
    For all their ingenuity, then, such hands are often left in a drawer because they are too heavy
    to wear all day.
  explanation: >-
    The paragraph is about appearance: a limb that hides nothing can be less embarrassing than a
    lifelike one. The sentence about the drawer also questions designers’ priorities, but ==its
    “then” concludes something about weight==, for which no evidence has been given.

- id: q_odd_sentence_0061
  difficulty: medium
  skill: misleading_link
  sentences:
    - text: >-
        When vanilla prices soar, one might expect the quality of the crop to rise with them.
      rationale: >-
        It sets up the expectation that dearer vanilla will be better.
    - text: >-
        In practice it tends to fall, because a pod worth a day’s wages is a pod worth stealing.
      rationale: >-
        It reverses the expectation and introduces theft.
    - text: >-
        Farmers who cannot guard their vines every night protect themselves by picking weeks early.
      rationale: >-
        It gives the farmers’ response to thieves.
    - text: >-
        Since the flavour develops last of all, buyers end up paying the most for the weakest
        harvests.
      rationale: >-
        It explains why early picking lowers quality.
  oddSentence: >-
    For the same reason, most ice cream is flavoured with a substitute that has never been near an
    orchid.
  explanation: >-
    The chain is high prices, theft, early picking and weak flavour. The ice cream sentence says
    “For the same reason”, but substitutes are used because they are cheap, and ==it would break a
    chain in which each step causes the next==. The last step is needed to explain the fall in
    quality.

- id: q_odd_sentence_0062
  difficulty: easy
  skill: different_viewpoint
  sentences:
    - text: >-
        A cork oak yields no bark fit for bottle stoppers until it is about forty years old.
      rationale: >-
        It states the long delay before any good harvest.
    - text: >-
        Whoever plants one is therefore unlikely to make much money from it himself.
      rationale: >-
        It draws the consequence for the planter.
    - text: >-
        When asked why they bother, growers tend to answer by pointing to the trees that they are
        harvesting today.
      rationale: >-
        It raises the question of motive and begins the answer.
    - text: >-
        Those were put in by their grandparents, and the debt can be repaid only to their
        grandchildren.
      rationale: >-
        It explains what the growers mean by pointing to the old trees.
  oddSentence: >-
    Winemakers, however, complain that a faulty stopper can give a whole bottle the smell of damp
    cardboard.
  explanation: >-
    The paragraph asks ==why anyone plants a tree that pays so late==, and answers that each
    generation owes it to the next. The winemakers’ complaint is a customer’s view of the finished
    stopper. Its “however” contradicts nothing that has been said about planting.

- id: q_odd_sentence_0063
  difficulty: medium
  skill: mismatched_example
  sentences:
    - text: >-
        Some towns have removed the traffic lights from a busy junction and found that accidents
        became fewer.
      rationale: >-
        It reports the surprise of fewer accidents without traffic lights.
    - text: >-
        A green light, it seems, tells a driver that he need not look, and he takes it at its word.
      rationale: >-
        It explains how signals can reduce attention.
    - text: >-
        Deprived of that assurance, he slows down and tries to catch the eye of whoever else is
        approaching.
      rationale: >-
        It shows the caution that returns when the signal goes.
    - text: >-
        The crossing has become safer precisely because it feels more dangerous to everyone using
        it.
      rationale: >-
        It states the paradox that explains the result.
  oddSentence: >-
    It is rather like a crowded kitchen, where work goes faster once a single cook is giving all the
    orders.
  explanation: >-
    The argument is that removing a source of orders makes drivers take more care. The kitchen
    comparison sounds like an illustration, but ==it shows the benefit of central control==, and in
    speed at that. The paragraph is about the safety gained by taking such control away.

- id: q_odd_sentence_0064
  difficulty: hard
  skill: misleading_link
  sentences:
    - text: >-
        The Montgolfier brothers, who launched the first hot-air balloons, believed that it was the
        smoke that did the lifting.
      rationale: >-
        It introduces the inventors’ mistaken theory.
    - text: >-
        They accordingly fed their fires with damp straw and wool, to make as much of it as
        possible.
      rationale: >-
        It shows the brothers acting on their belief in smoke.
    - text: >-
        Every flight appeared to prove them right, since they had no way of producing the fumes
        without also producing heat.
      rationale: >-
        It explains why success did not expose the mistake.
    - text: >-
        A wrong idea can survive any number of trials, so long as it always travels in the company
        of the right one.
      rationale: >-
        It generalises from smoke always being accompanied by heat.
  oddSentence: >-
    This uncertainty explains why the first passengers to be sent up were a sheep, a duck and a
    cockerel.
  explanation: >-
    The paragraph shows how a false theory survived because smoke and heat came together. The
    animals did fly first, but out of doubt about whether the upper air was safe. “This uncertainty”
    has no footing here, for ==the brothers are described as sure, and wrong==. The general remark
    is the real conclusion.

- id: q_odd_sentence_0065
  difficulty: easy
  skill: different_aspect
  sentences:
    - text: >-
        Getting a convoy through frozen sea is not simply a matter of putting an icebreaker in
        front.
      rationale: >-
        It announces that escorting ships has a hidden difficulty.
    - text: >-
        The captain of each following ship has to choose between two dangers.
      rationale: >-
        It promises the two dangers of hanging back and keeping close.
    - text: >-
        If he hangs back, the channel may close again and trap him.
      rationale: >-
        It gives the risk of following too far behind.
    - text: >-
        If he keeps close, he may be unable to stop when the leader suddenly hits a thick ridge.
      rationale: >-
        It gives the opposite risk, completing the pair.
  oddSentence: >-
    If the northern route stays open for longer each summer, it could shorten many voyages by a week
    or more.
  explanation: >-
    The paragraph sets out ==a captain’s dilemma about following distance==: too far and the ice
    closes, too near and he may collide. The northern route sentence also begins with “If”, but it
    describes a commercial prospect and is neither of the two dangers.

- id: q_odd_sentence_0066
  difficulty: medium
  skill: different_stage
  sentences:
    - text: >-
        Before insulin, a child diagnosed with diabetes seldom lived more than a year or two.
      rationale: >-
        It gives the situation before the treatment.
    - text: >-
        The new injections seemed at first to have disposed of the disease altogether.
      rationale: >-
        It records the early impression of a cure.
    - text: >-
        Only as the rescued children reached middle age did doctors see what it could slowly do to
        the eyes and kidneys.
      rationale: >-
        It reveals the long-term damage that corrected that impression.
    - text: >-
        These troubles had always been part of its nature, but few such patients had lasted long
        enough to show them.
      rationale: >-
        It explains why the damage had not been seen earlier.
  oddSentence: >-
    Until then, the extract had been too impure to give safely, and the first injection had to be
    abandoned.
  explanation: >-
    The point is that by keeping patients alive, insulin revealed the slow complications of
    diabetes. The impure extract belongs to ==the first trials, before the treatment worked==. Its
    “Until then” has no suitable date to attach to, least of all the patients’ middle age.

- id: q_odd_sentence_0067
  difficulty: hard
  skill: mismatched_remedy
  sentences:
    - text: >-
        Parents who bring a feverish child to Dr Thampi usually want the number on the thermometer
        brought down.
      rationale: >-
        It states what parents focus on.
    - text: >-
        She is more interested in whether the child is drinking, playing and taking notice of the
        room.
      rationale: >-
        It sets the doctor’s measure against theirs.
    - text: >-
        A high reading in a cheerful toddler worries her much less than a modest one in a child who
        is limp and silent.
      rationale: >-
        It shows why behaviour matters more to her than the figure.
    - text: >-
        The card that she sends home with families accordingly lists six signs to watch, and
        temperature comes last.
      rationale: >-
        Her list follows from ranking behaviour above the reading.
  oddSentence: >-
    Her advice is thus to take every reading twice, since a loosely held thermometer can be a degree
    out.
  explanation: >-
    The doctor thinks that behaviour matters more than temperature, which leads to a card listing
    the signs to watch. Taking readings twice sounds like sensible advice from the same doctor, but
    it ==cures an inaccurate number==, and her objection is that even an accurate one says little.

- id: q_odd_sentence_0068
  difficulty: easy
  skill: different_aspect
  sentences:
    - text: >-
        The words inside the cover of a passport politely ask foreign officials to let the bearer
        pass freely.
      rationale: >-
        It introduces the request printed in a passport.
    - text: >-
        They are a relic of the time when the document really was a personal letter from one ruler
        to another.
      rationale: >-
        It explains where the wording came from.
    - text: >-
        In those days the request carried weight, because to mistreat the traveller was to insult
        his protector.
      rationale: >-
        It says why the words once worked.
    - text: >-
        Today the officer at the desk does not even read it, and asks to see the visa.
      rationale: >-
        It contrasts the request’s old force with its present neglect.
  oddSentence: >-
    Photographs were added only later, and early ones showed whole families posing together.
  explanation: >-
    The paragraph traces ==the polite request printed in a passport==, from a ruler’s letter to an
    ignored formality. Photographs are another part of the document with a history of their own, but
    they have nothing to do with the wording or the force that it once had.

- id: q_odd_sentence_0069
  difficulty: medium
  skill: opposite_stance
  sentences:
    - text: >-
        “An eye for an eye” is usually quoted today as an example of ancient savagery.
      rationale: >-
        It gives the modern reading that will be challenged.
    - text: >-
        That judgement overlooks the state of affairs that the rule was meant to replace.
      rationale: >-
        It signals a defence based on what came before.
    - text: >-
        Where an injury might be avenged on a whole family, and that revenge avenged in turn, one
        eye was a modest price.
      rationale: >-
        It describes the unlimited feud that the rule replaced.
    - text: >-
        The formula is better read as a ceiling than as a demand: this much, and no more.
      rationale: >-
        It gives the writer’s own reading of the rule.
  oddSentence: >-
    Worse still, the penalty did nothing for the victim, who would have been better off with a
    payment in silver.
  explanation: >-
    The writer defends the ancient rule as a limit on revenge. The sentence about silver is ==a
    further charge against the rule==, and “Worse still” needs the writer to have been attacking it.
    The only criticism here is other people’s, and “That judgement” at once rejects it.

- id: q_odd_sentence_0070
  difficulty: hard
  skill: misleading_link
  sentences:
    - text: >-
        A medieval lord whose seal was put to a charter did not need to be able to write, or even to
        be present.
      rationale: >-
        It states the convenience of a seal.
    - text: >-
        That was the great convenience of lodging one’s identity in a small piece of metal.
      rationale: >-
        It names the feature responsible: identity held in an object.
    - text: >-
        It was also the danger, since the metal would serve a thief just as faithfully.
      rationale: >-
        It turns the same feature into a risk.
    - text: >-
        An owner who mislaid his had to have the loss cried in public, much as we ring the bank to
        cancel a card.
      rationale: >-
        It shows how an owner guarded against misuse of a lost seal.
  oddSentence: >-
    Forgers of this kind were usually caught out by their handwriting, which belonged to the wrong
    century.
  explanation: >-
    The paragraph is about the risk of a genuine seal in the wrong hands. “Forgers of this kind”
    appears to pick up the thief, but ==handwriting from the wrong century betrays someone faking an
    old charter==, a different crime. A thief with a stolen seal writes in the hand of his own day.

- id: q_odd_sentence_0071
  difficulty: medium
  skill: different_stage
  sentences:
    - text: >-
        Landowners were once said to own everything above their fields, all the way up to the
        heavens.
      rationale: >-
        It states the doctrine of owning the sky, which flight later upsets.
    - text: >-
        The claim was harmless as long as nobody had any means of going there.
      rationale: >-
        It explains why it went unchallenged.
    - text: >-
        With the aeroplane, it threatened to turn every flight into thousands of separate acts of
        trespass.
      rationale: >-
        It shows the new invention making the doctrine absurd.
    - text: >-
        Courts hastily discovered that the heavens had only ever meant as much height as an owner
        could reasonably use.
      rationale: >-
        It gives the law’s way out of the difficulty.
  oddSentence: >-
    Airlines soon found that by flying higher they could avoid the weather and burn less fuel.
  explanation: >-
    The paragraph follows a legal doctrine from its harmless days to ==its collision with the
    aeroplane and its retreat==. Flying higher to save fuel is a later development in aviation. It
    shares the idea of height but has nothing to do with who owns the air.

- id: q_odd_sentence_0072
  difficulty: easy
  skill: mismatched_example
  sentences:
    - text: >-
        Small change matters most to the people who have the least to spend.
      rationale: >-
        It makes the claim about small change and the poor that Bengal illustrates.
    - text: >-
        In old Bengal, for instance, even the smallest silver coin was worth too much to buy a day’s
        vegetables.
      rationale: >-
        It shows the lack of small change in one place.
    - text: >-
        The gap was filled by cowries, thousands of which went to the rupee.
      rationale: >-
        It introduces the shells as the solution.
    - text: >-
        With a handful of these, a labourer could buy exactly the pinch of salt that he could
        afford.
      rationale: >-
        It shows the poor benefiting, as the opening claimed.
  oddSentence: >-
    A rich merchant, similarly, could send a fortune across the country on a single slip of paper.
  explanation: >-
    The paragraph shows ==how very small units of money served the poor==. The merchant’s slip of
    paper is another convenient form of payment, but it meets the opposite need, moving a very large
    sum, so it is no example of the value of small change.

- id: q_odd_sentence_0073
  difficulty: hard
  skill: mismatched_conclusion
  sentences:
    - text: >-
        Supermarkets bought scanners in order to shorten queues and save the labour of pricing every
        tin.
      rationale: >-
        It gives the original purpose of scanning.
    - text: >-
        Almost by accident, they found themselves holding an exact record of what sold, where and at
        what hour.
      rationale: >-
        It introduces the unplanned by-product.
    - text: >-
        Until then it was the manufacturers, with their national surveys, who had told the
        shopkeeper what his customers wanted.
      rationale: >-
        It describes who held the knowledge before.
    - text: >-
        Now he could tell them, and the terms on which the two did business shifted accordingly.
      rationale: >-
        It completes the reversal begun by “Until then”.
  oddSentence: >-
    The saving in labour, in short, was large enough to repay the cost of the scanners within a few
    years.
  explanation: >-
    The paragraph’s point is that scanning gave shops information, and with it power over
    manufacturers. The sentence with “in short” ==sums up the original motive, which the writer
    mentions only to move past==. “Until then” also needs its “Now”, so the real closing sentence
    cannot be spared.

- id: q_odd_sentence_0074
  difficulty: medium
  skill: rival_explanation
  sentences:
    - text: >-
        An English lease will sometimes set the rent of a valuable building at one peppercorn a
        year.
      rationale: >-
        It introduces the absurdly small rent that needs explaining.
    - text: >-
        The owner, who may be lending the place to a charity, has no wish to be paid at all.
      rationale: >-
        It shows that the peppercorn is not wanted as income, which deepens the puzzle.
    - text: >-
        The law, however, recognises a bargain only if each side gives something, though it does not
        ask how much.
      rationale: >-
        It supplies the legal reason why some payment must be named.
    - text: >-
        The spice is about the smallest something available, and it turns a favour into a contract.
      rationale: >-
        “The smallest something” shows how a peppercorn satisfies that legal rule.
  oddSentence: >-
    Its high price was due to the many merchants who handled it on the way from India.
  explanation: >-
    The paragraph explains ==why a token rent is charged at all==: the law wants each side to give
    something. The merchants explain why pepper was once dear, which is another question, and the
    peppercorn is chosen here precisely because it is worth next to nothing.

- id: q_odd_sentence_0075
  difficulty: easy
  skill: different_viewpoint
  sentences:
    - text: >-
        Department stores put their perfume counters just inside the entrance for good commercial
        reasons.
      rationale: >-
        It introduces the placing of perfume and promises reasons.
    - text: >-
        One is that scent is often bought on impulse, so it must be where everybody passes.
      rationale: >-
        Impulse buying is the first reason for putting perfume at the door.
    - text: >-
        Another is that the profit on each small bottle is high enough to justify the best space in
        the building.
      rationale: >-
        High profit is the second reason, which “neither condition” requires.
    - text: >-
        Furniture, which meets neither condition, is usually sent up to the top floor.
      rationale: >-
        “Neither condition” refers to the two reasons and confirms them by contrast.
  oddSentence: >-
    The assistants who work there often say that by evening they have a headache and can smell
    nothing.
  explanation: >-
    The paragraph gives ==the store’s reasons for putting perfume at the door==, then shows
    furniture failing the same two tests. The assistants’ headaches are the staff’s experience of
    those counters. They are not a commercial reason and would interrupt the list.

- id: q_odd_sentence_0076
  difficulty: medium
  skill: mismatched_remedy
  sentences:
    - text: >-
        During the siege of Paris in 1870, pigeons were almost the only means of getting news into
        the city.
      rationale: >-
        It establishes the dependence on pigeons.
    - text: >-
        But a bird could carry no more than a scrap of paper, and thousands of families were waiting
        for letters.
      rationale: >-
        It states the problem of capacity.
    - text: >-
        The messages were therefore photographed and shrunk on to tiny films, which solved one
        problem and created another.
      rationale: >-
        Shrinking overcomes the bird’s tiny load, and a second problem is announced.
    - text: >-
        Nobody could read them until they had been projected on a wall and copied out by clerks.
      rationale: >-
        It names the second problem, unreadably small writing, and its cure.
  oddSentence: >-
    Against the enemy’s rifles, the only protection was to send several birds at once.
  explanation: >-
    The difficulty is ==how little a pigeon can carry==; shrinking the messages solves it but makes
    them unreadable until enlarged. Sending several birds is a remedy for a different danger, being
    shot, and that danger was not created by the tiny films.

- id: q_odd_sentence_0077
  difficulty: hard
  skill: mismatched_conclusion
  sentences:
    - text: >-
        In parts of old Persia, a farmer’s turn at the village canal was measured by a pierced bowl
        that slowly sank in a basin.
      rationale: >-
        It introduces the device and what it measured.
    - text: >-
        Watches, when they came, were far more precise, and officials could not see why some
        villages refused them.
      rationale: >-
        It poses the puzzle of a better instrument being refused.
    - text: >-
        A watch, however, sits in one man’s pocket, and the rest must take his word for what it
        says.
      rationale: >-
        It identifies the watch’s drawback.
    - text: >-
        The bowl went down in front of everybody, and a loser could hardly dispute what he had seen
        for himself.
      rationale: >-
        It gives the bowl’s matching advantage and solves the puzzle.
  oddSentence: >-
    The villages, in short, had found that the older device kept the more exact time.
  explanation: >-
    The villagers kept the bowl because everyone could watch it, although watches were more precise.
    The sentence with “in short” agrees that they were right, but ==for the wrong reason: accuracy
    instead of openness==. The watch in one man’s pocket needs the public bowl as its contrast.

- id: q_odd_sentence_0078
  difficulty: easy
  skill: different_aspect
  sentences:
    - text: >-
        Long after they had ceased to frighten any army, many city walls were carefully kept in
        repair.
      rationale: >-
        It poses the puzzle of useless walls being maintained.
    - text: >-
        The explanation lies less in civic pride than in the town’s account books.
      rationale: >-
        It points to money as the answer.
    - text: >-
        Every cart of grain or wine that came in owed a tax, which would have been impossible to
        collect along an open boundary.
      rationale: >-
        It identifies the revenue at stake.
    - text: >-
        A barrier that funnelled all traffic through a few gates paid for itself many times over.
      rationale: >-
        It shows how the wall secured that revenue.
  oddSentence: >-
    Because space inside was so scarce, the houses grew taller and the streets darker with every
    generation.
  explanation: >-
    The paragraph explains ==why obsolete walls were kept up==: they made it easy to tax goods at
    the gates. Tall houses and dark streets were an effect of living within walls, not a reason for
    repairing them, so that sentence has no place in the explanation.

- id: q_odd_sentence_0079
  difficulty: medium
  skill: mismatched_conclusion
  sentences:
    - text: >-
        A librarian may handle a book printed in 1500 with less anxiety than one printed in 1900.
      rationale: >-
        It presents the surprise that the older book is sturdier.
    - text: >-
        The older volume is made of rag paper, whose long fibres stay supple almost indefinitely.
      rationale: >-
        It explains the strength of the old book.
    - text: >-
        The newer is likely to be of wood pulp, containing acids that slowly turn it brown and
        brittle.
      rationale: >-
        It explains the frailty of the newer one.
    - text: >-
        The age that printed the most may thus prove the hardest to keep on the shelf.
      rationale: >-
        It draws the conclusion from the poor paper of mass printing.
  oddSentence: >-
    Collectors are therefore right to pay more for the older book, since so few copies of it were
    printed.
  explanation: >-
    The comparison is about ==durability, which depends on what the paper is made of==. The sentence
    about collectors says “therefore”, but rests its conclusion on rarity, something the paragraph
    never argues. The remark about keeping books on the shelf is the conclusion that does follow.

- id: q_odd_sentence_0080
  difficulty: hard
  skill: mismatched_example
  sentences:
    - text: >-
        The earliest clay tablets from Mesopotamia disappoint anyone who hopes to hear a voice from
        the past.
      rationale: >-
        It introduces the disappointment to be explained.
    - text: >-
        They record so many sheep and so much barley, in signs that could not have expressed a
        complete sentence.
      rationale: >-
        It shows that the first writing was only a tally.
    - text: >-
        This is a defect only if we suppose that their makers were trying to write down speech and
        failing.
      rationale: >-
        It questions the assumption behind the disappointment.
    - text: >-
        They were trying to keep track of a storehouse, and it was centuries before anyone saw that
        the tool had another use.
      rationale: >-
        It supplies the makers’ real aim.
  oddSentence: >-
    One famous tablet, for instance, is an indignant letter from a customer who had been sold bad
    copper.
  explanation: >-
    The paragraph says that the earliest tablets were accounts and could not record speech. The
    complaint about copper is commercial too, which makes it tempting, but ==an indignant letter is
    exactly the kind of voice they lack==. It comes from far later and cannot be an instance of
    them.
